import { dismissToast, showErrorToast, showToast, useToastStore } from '../toast-store';

function getMessageAfter(durationMs) {
  jest.advanceTimersByTime(durationMs);
  return useToastStore.getState().toast?.message;
}

beforeEach(() => {
  showToast({ message: 'Deleted', action: { label: 'Undo', onPress() {} }, durationMs: 10_000 });
});

afterEach(dismissToast);

test('a toast with an action returns after a plain one, until its original expiry', () => {
  showToast({ message: 'Saved' });
  expect(getMessageAfter(0)).toBe('Saved');
  expect(getMessageAfter(9999)).toBe('Deleted');
  expect(getMessageAfter(1)).toBeUndefined();
});

test('an expired toast does not return', () => {
  jest.advanceTimersByTime(9000);
  showToast({ message: 'Saved' });
  expect(getMessageAfter(4000)).toBeUndefined();
});

test('a toast with an action does not return after an error', () => {
  showErrorToast('Failed');
  expect(getMessageAfter(4000)).toBeUndefined();
});
