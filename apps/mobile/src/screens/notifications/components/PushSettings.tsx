import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Button, Notice, RowGroup, ToggleRow } from '../../../components';
import { usePlatformServices } from '../../../services/platform-services';
import { usePushPreference, usePushStore } from '../../../stores/push-store';
import { registerOnNextForeground } from '../usePushRegistration';

export function PushSettings() {
  const { t } = useTranslation();
  const { push, links } = usePlatformServices();
  const [isEnabled, setIsEnabled] = usePushPreference();
  const status = usePushStore((state) => state.status);
  if (!push) return null;

  return (
    <>
      <RowGroup>
        <ToggleRow
          label={t('notifications.push.label')}
          description={t('notifications.push.description')}
          value={isEnabled}
          requiresNetwork
          onChange={setIsEnabled}
        />
      </RowGroup>
      {status === 'failed' && <Notice tone="red" message={t('notifications.push.failed')} />}
      {status === 'denied' && (
        <>
          <Notice
            tone="amber"
            icon={BellOff}
            title={t('notifications.push.deniedTitle')}
            message={t('notifications.push.deniedMessage')}
          />
          <Button
            label={t('notifications.push.openSettings')}
            variant="secondary"
            onPress={() => {
              registerOnNextForeground(push);
              void links.openAppSettings();
            }}
          />
        </>
      )}
    </>
  );
}
