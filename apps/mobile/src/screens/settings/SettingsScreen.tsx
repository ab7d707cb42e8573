import { useTranslation } from 'react-i18next';

import { signOut } from '../../api/account-api';
import { Button, Screen, ScreenScrollView } from '../../components';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.sections.Settings')}>
      <ScreenScrollView>
        <Button label={t('auth.signOut')} variant="secondary" onPress={signOut} />
      </ScreenScrollView>
    </Screen>
  );
}
