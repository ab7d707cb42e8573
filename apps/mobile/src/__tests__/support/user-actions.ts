import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button named `name`, presses it and flushes the resulting updates. */
export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  // `press` returns the handler's promise, which stays pending while a confirmation is open.
  await act(async () => void fireEvent.press(button));
}
