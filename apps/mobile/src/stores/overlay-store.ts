import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OverlayState {
  /** `answer` is set while the dialog is closing. */
  confirmation: (Confirmation & { answer?: boolean; resolve(isConfirmed: boolean): void }) | null;
}

export const useOverlayStore = create<OverlayState>(() => ({ confirmation: null }));

/** Shows the confirmation dialog, and resolves with the answer once it has closed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  useOverlayStore.getState().confirmation?.resolve(false);
  return new Promise((resolve) =>
    useOverlayStore.setState({ confirmation: { ...confirmation, resolve } }),
  );
}

/** Records the first answer, which closes the dialog. */
export function answerConfirmation(answer: boolean): void {
  useOverlayStore.setState(({ confirmation }) => ({
    confirmation: confirmation && { ...confirmation, answer: confirmation.answer ?? answer },
  }));
}

/** Removes the pending confirmation, and resolves it with `isConfirmed`. */
export function resolveConfirmation(isConfirmed: boolean): void {
  const { confirmation } = useOverlayStore.getState();
  useOverlayStore.setState({ confirmation: null });
  confirmation?.resolve(isConfirmed);
}
