import { createContext, useCallback, useContext, useEffect, useId, useMemo, useRef } from 'react';
import { Keyboard } from 'react-native';

import {
  canPresentFrom,
  pushModal,
  removeModal,
  setModalPhase,
  useModalStore,
  type ModalPhase,
} from '../../stores/modal-store';

/**
 * iOS reports nothing when it refuses a presentation, as it does under the share sheet or a system
 * picker. After this long the modal is unmounted, and presented again if it is still requested.
 */
export const TRANSITION_TIMEOUT_MS = 1000;

interface EnclosingModal {
  /** Undefined outside any modal. */
  id?: string;
  isRequested: boolean;
}

export const EnclosingModalContext = createContext<EnclosingModal>({ isRequested: true });

interface ModalPresentationOptions {
  isVisible: boolean;
  hasOverlayHost: boolean;
  onHidden?(): void;
}

interface ModalPresentation {
  /** Undefined while the native modal must not be mounted. */
  phase: ModalPhase | undefined;
  /** The value of `EnclosingModalContext` for the modal's content. */
  context: EnclosingModal;
  completePresentation(): void;
  completeDismissal(): void;
}

/**
 * Orders native modals as UIKit requires. A modal waits until the one that encloses it is topmost,
 * so siblings open in turn. It is dismissed only after the modals that it encloses.
 */
export function useModalPresentation({
  isVisible,
  hasOverlayHost,
  onHidden,
}: ModalPresentationOptions): ModalPresentation {
  const id = useId();
  const parent = useContext(EnclosingModalContext);
  const isRequested = isVisible && parent.isRequested;
  const phase = useModalStore(({ stack }) => stack.find((entry) => entry.id === id)?.phase);
  const shouldPresent = useModalStore((state) => isRequested && canPresentFrom(state, parent.id));
  const shouldDismiss = useModalStore((state) => !isRequested && canPresentFrom(state, id));

  useEffect(() => {
    // A sibling's effect may have pushed its modal since the render.
    if (!shouldPresent || !canPresentFrom(useModalStore.getState(), parent.id)) return;
    // `KeyboardAvoidingView` ignores a keyboard that was open before it mounted.
    Keyboard.dismiss();
    pushModal(id, hasOverlayHost);
  }, [shouldPresent, id, parent.id, hasOverlayHost]);

  useEffect(() => {
    if (shouldDismiss) setModalPhase(id, 'dismissing');
  }, [shouldDismiss, id]);

  useEffect(() => () => removeModal(id), [id]);

  // A modal that was requested again during its dismissal does not report that it is hidden.
  const onHiddenRef = useRef(onHidden);
  onHiddenRef.current = isVisible ? undefined : onHidden;
  const completeDismissal = useCallback(() => {
    removeModal(id);
    onHiddenRef.current?.();
  }, [id]);

  useEffect(() => {
    if (phase !== 'presenting' && phase !== 'dismissing') return undefined;
    const timer = setTimeout(completeDismissal, TRANSITION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [phase, completeDismissal]);

  const context = useMemo(() => ({ id, isRequested }), [id, isRequested]);
  return {
    phase,
    context,
    completePresentation: () => phase === 'presenting' && setModalPhase(id, 'presented'),
    completeDismissal,
  };
}
