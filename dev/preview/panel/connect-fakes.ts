import { fakeBillingSettings } from '../../fakeBilling';
import { emitTestNotification, fakePushSettings } from '../../fakePush';
import { getFakeFlag, PUSH_CHANNEL_NAME } from './fake-controls';

function applyFakeFlags(): void {
  fakePushSettings.isPermissionDenied = getFakeFlag('pushDenied');
  fakeBillingSettings.isPurchaseRefused = getFakeFlag('purchaseRefused');
  fakeBillingSettings.isRestoreRequired = getFakeFlag('restoreRequired');
}

/** Runs in the app's iframe, and applies the panel's controls to the push and billing fakes. */
export function connectFakesToPanel(): void {
  applyFakeFlags();
  window.addEventListener('storage', applyFakeFlags);
  new BroadcastChannel(PUSH_CHANNEL_NAME).onmessage = ({ data }) =>
    emitTestNotification(data.wasTapped);
}
