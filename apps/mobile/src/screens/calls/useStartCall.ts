import { useWorkflows } from '../../api/workflows-api';
import { i18n } from '../../i18n';
import { navigationRef } from '../../navigation/navigation-actions';
import { usePlatformServices } from '../../services/platform-services';
import { showToast } from '../../stores/toast-store';
import { createActiveCall, useActiveCall, type CallContact } from './active-call';

function offerToAddPhone({ id, fullName }: CallContact): void {
  showToast({
    message: i18n.t('calls.noPhone', { name: fullName }),
    action: {
      label: i18n.t('calls.addPhone'),
      onPress: () => navigationRef.navigate('ContactEditor', { contactId: id }),
    },
  });
}

/**
 * Opens the dialer, then the call sheet behind it. The sheet does not wait for a foreground event:
 * the iOS call prompt and a device without a dialer never send the app to the background.
 */
export function useStartCall(): (contact: CallContact) => void {
  const { links } = usePlatformServices();
  const [, setActiveCall] = useActiveCall();
  // Caches the workflows, so that the sheet can offer them if the connection drops.
  useWorkflows();
  return (contact) => {
    if (!contact.phone) return offerToAddPhone(contact);
    const call = createActiveCall(contact);
    links.openUrl(`tel:${contact.phone}`).then(
      () => setActiveCall(call),
      () => setActiveCall({ ...call, hasDialerFailed: true }),
    );
  };
}
