import { create } from 'zustand';

export type ModalPhase = 'presenting' | 'presented' | 'dismissing';

interface ModalEntry {
  id: string;
  phase: ModalPhase;
  hasOverlayHost: boolean;
}

interface ModalState {
  /** Mirrors the native modals. Each is presented from the one before it. */
  stack: ModalEntry[];
}

export const useModalStore = create<ModalState>(() => ({ stack: [] }));

/** iOS presents only from the topmost modal, and not during that modal's transition. */
export function canPresentFrom({ stack }: ModalState, parentId: string | undefined): boolean {
  const top = stack.at(-1);
  return top?.id === parentId && (!top || top.phase === 'presented');
}

/** The modal that shows the toast and the confirmation; undefined for the app's root. */
export function selectOverlayHostId({ stack }: ModalState): string | undefined {
  return stack.filter((entry) => entry.hasOverlayHost && entry.phase === 'presented').at(-1)?.id;
}

export function pushModal(id: string, hasOverlayHost: boolean): void {
  useModalStore.setState(({ stack }) => ({
    stack: [...stack, { id, phase: 'presenting', hasOverlayHost }],
  }));
}

export function setModalPhase(id: string, phase: ModalPhase): void {
  useModalStore.setState(({ stack }) => ({
    stack: stack.map((entry) => (entry.id === id ? { ...entry, phase } : entry)),
  }));
}

export function removeModal(id: string): void {
  useModalStore.setState(({ stack }) => ({ stack: stack.filter((entry) => entry.id !== id) }));
}
