import { colors } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';

import { AppText, Screen, ScreenScrollView } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { DeleteAccountForm } from './components/DeleteAccountForm';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { email } = useMembership();
  return (
    <Screen title={t('settings.deletion.title')}>
      <ScreenScrollView>
        <AppText color={colors.textSecondary}>
          {t('settings.deletion.explanation', { email })}
        </AppText>
        <DeleteAccountForm />
      </ScreenScrollView>
    </Screen>
  );
}
