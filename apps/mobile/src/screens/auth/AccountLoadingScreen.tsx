import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { fetchAccount, signOut } from '../../api/account-api';
import { Button, CardSkeleton, QueryFallback } from '../../components';
import { EntryScreen } from './components/EntryScreen';

/** Shown between signing in and the first response of `/me`. */
export function AccountLoadingScreen() {
  const { t } = useTranslation();
  const query = useQuery({ queryKey: ['/me'], queryFn: () => fetchAccount(), gcTime: 0 });
  return (
    <EntryScreen title={t('auth.loading.title')}>
      <QueryFallback query={query} skeleton={<CardSkeleton />} />
      <Button label={t('auth.signOut')} variant="plain" onPress={signOut} />
    </EntryScreen>
  );
}
