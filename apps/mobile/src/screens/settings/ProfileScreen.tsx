import { spacing } from '@slatebook/design-tokens';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRenameUser, useSetMemberTimezone } from '../../api/account-api';
import { Button, Notice, Screen, ScreenScrollView } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { usePlatformServices } from '../../services/platform-services';
import { useIsOnline } from '../../stores/connection-store';
import { showToast } from '../../stores/toast-store';
import { formatTimezone } from '../../utils/dates';
import { PersonHeader } from '../team/components/PersonHeader';
import { NameSetting } from './components/NameSetting';
import { TimezoneSetting } from './components/TimezoneSetting';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { name, email, timezone } = useMembership();
  const deviceTimezone = usePlatformServices().device.getTimezone();
  const isOnline = useIsOnline();
  const renameUser = useRenameUser();
  const setTimezone = useSetMemberTimezone();

  function saveTimezone(value: string): void {
    setTimezone.mutate(value, { onSuccess: () => showToast({ message: t('settings.saved') }) });
  }

  return (
    <Screen title={t('settings.entries.Profile.title')}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <PersonHeader name={name} email={email} />
        <NameSetting
          label={t('auth.name.label')}
          hint={t('settings.profile.nameHint')}
          value={name}
          disabled={!isOnline}
          onSave={renameUser.mutateAsync}
        />
        <TimezoneSetting
          label={t('settings.profile.timezone')}
          hint={t('settings.profile.timezoneHint')}
          value={timezone}
          disabled={!isOnline || setTimezone.isPending}
          onChange={saveTimezone}
        />
        {deviceTimezone !== timezone && (
          <Notice
            icon={LocateFixed}
            message={t('settings.profile.deviceTimezone', {
              timezone: formatTimezone(deviceTimezone),
            })}
            action={
              <Button
                label={t('settings.profile.useDeviceTimezone')}
                variant="secondary"
                size="small"
                disabled={setTimezone.isPending}
                requiresNetwork
                onPress={() => saveTimezone(deviceTimezone)}
              />
            }
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
