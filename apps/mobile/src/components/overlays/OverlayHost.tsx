import { useOverlayStore } from '../../stores/overlay-store';
import { ConfirmationDialog } from './ConfirmationDialog';
import { ToastView } from './ToastView';

interface OverlayHostProps {
  /** The sheet that contains this host; undefined for the app's root. */
  sheetId?: string;
}

/** Shows the toast and the confirmation dialog in the topmost layer only. */
export function OverlayHost({ sheetId }: OverlayHostProps) {
  const isTopmost = useOverlayStore((state) => state.sheetIds.at(-1) === sheetId);
  if (!isTopmost) return null;
  return (
    <>
      <ToastView />
      <ConfirmationDialog />
    </>
  );
}
