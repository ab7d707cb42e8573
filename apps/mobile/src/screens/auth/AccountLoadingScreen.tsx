import { useTranslation } from 'react-i18next';

import { signOut, useAccountQuery } from '../../api/account-api';
import { Button, CardSkeleton, QueryFallback } from '../../components';
import { EntryScreen } from './components/EntryScreen';

/** Shown between signing in and the first response of `/me`. */
export function AccountLoadingScreen() {
  const { t } = useTranslation();
  const query = useAccountQuery();
  return (
    <EntryScreen title={t('auth.loading.title')}>
      <QueryFallback query={query} skeleton={<CardSkeleton />} />
      <Button label={t('auth.signOut')} variant="plain" onPress={signOut} />
    </EntryScreen>
  );
}
