import { useTranslation } from 'react-i18next';

import { Screen, ScreenScrollView } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { DeleteAccountForm } from './components/DeleteAccountForm';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { email } = useMembership();
  return (
    <Screen title={t('settings.deletion.title')}>
      <ScreenScrollView>
        <DeleteAccountForm email={email} />
      </ScreenScrollView>
    </Screen>
  );
}
