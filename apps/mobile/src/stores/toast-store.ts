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

export function dismissToast(): void {
  clearTimeout(dismissTimer);
  useToastStore.setState({ toast: null });
}

/** Replaces the current toast. */
export function showToast(toast: Toast): void {
  clearTimeout(dismissTimer);
  useToastStore.setState({ toast });
  const defaultDurationMs = toast.action ? ACTION_DURATION_MS : DEFAULT_DURATION_MS;
  dismissTimer = setTimeout(dismissToast, toast.durationMs ?? defaultDurationMs);
}

export function showErrorToast(message: string): void {
  showToast({ message, isError: true });
}
