import { create } from 'zustand';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
  durationMs?: number;
}

const DEFAULT_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;
/** The latest toast with an action, and its expiry in epoch milliseconds. */
let actionToast: { toast: Toast; expiresAt: number } | undefined;

export function dismissToast(): void {
  clearTimeout(dismissTimer);
  actionToast = undefined;
  useToastStore.setState({ toast: null });
}

function restoreActionToastOrDismiss(): void {
  const remainingMs = (actionToast?.expiresAt ?? 0) - Date.now();
  if (actionToast && remainingMs > 0) showToast({ ...actionToast.toast, durationMs: remainingMs });
  else dismissToast();
}

/**
 * Replaces the current toast. One with an action, such as Undo, returns after a plain message for
 * the rest of its duration. It does not return after an error, which may have made it obsolete.
 */
export function showToast(toast: Toast): void {
  const durationMs = toast.durationMs ?? (toast.action ? ACTION_DURATION_MS : DEFAULT_DURATION_MS);
  if (toast.action) actionToast = { toast, expiresAt: Date.now() + durationMs };
  else if (toast.isError) actionToast = undefined;
  useToastStore.setState({ toast });
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(toast.action ? dismissToast : restoreActionToastOrDismiss, durationMs);
}

export function showErrorToast(message: string): void {
  showToast({ message, isError: true });
}
