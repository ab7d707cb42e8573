import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  /** `answer` is set while the dialog is closing. */
  confirmation: (Confirmation & { answer?: boolean; resolve(isConfirmed: boolean): void }) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ confirmation: null }));

/** Shows the confirmation dialog, and resolves with the answer once it has closed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  useConfirmationStore.getState().confirmation?.resolve(false);
  return new Promise((resolve) =>
    useConfirmationStore.setState({ confirmation: { ...confirmation, resolve } }),
  );
}

/** Records the first answer, which closes the dialog. */
export function answerConfirmation(answer: boolean): void {
  useConfirmationStore.setState(({ confirmation }) => ({
    confirmation: confirmation && { ...confirmation, answer: confirmation.answer ?? answer },
  }));
}

/** Removes the pending confirmation, and resolves it with `isConfirmed`. */
export function resolveConfirmation(isConfirmed: boolean): void {
  const { confirmation } = useConfirmationStore.getState();
  useConfirmationStore.setState({ confirmation: null });
  confirmation?.resolve(isConfirmed);
}
