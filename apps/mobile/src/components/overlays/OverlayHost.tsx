import { useContext } from 'react';

import { selectOverlayHostId, useModalStore } from '../../stores/modal-store';
import { ConfirmationDialog } from './ConfirmationDialog';
import { ToastView } from './ToastView';
import { EnclosingModalContext } from './useModalPresentation';

/** The app's root and each sheet have one. The topmost shows the toast and the confirmation. */
export function OverlayHost() {
  const { id } = useContext(EnclosingModalContext);
  const isTopmost = useModalStore((state) => selectOverlayHostId(state) === id);
  if (!isTopmost) return null;
  return (
    <>
      <ToastView />
      <ConfirmationDialog />
    </>
  );
}
