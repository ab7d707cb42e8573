import Plus from 'lucide-react-native/icons/plus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';

import { useDashboard } from '../../api/dashboard-api';
import {
  AppText,
  Button,
  Card,
  CardSkeleton,
  EmptyState,
  QueryView,
  Screen,
  ScreenScrollView,
} from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { useAppNavigation } from '../../navigation/navigation-actions';
import { getFirstName } from '../../utils/text';

export function DashboardScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { name, workspace } = useMembership();
  const query = useDashboard();
  return (
    <Screen title={t('dashboard.welcome', { name: getFirstName(name) })} subtitle={workspace.name}>
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<CardSkeleton />}>
          {(dashboard) => (
            <>
              {!dashboard.hasContacts && (
                <EmptyState
                  icon={UserRoundPlus}
                  title={t('dashboard.empty.title')}
                  message={t('dashboard.empty.message')}
                >
                  <Button
                    label={t('dashboard.empty.action')}
                    icon={Plus}
                    requiresNetwork
                    onPress={() => navigation.navigate('ContactEditor')}
                  />
                </EmptyState>
              )}
              <Card>
                <AppText variant="caption">{t('dashboard.newLeads.label')}</AppText>
                <AppText variant="title">{dashboard.newLeadsWeek}</AppText>
                <AppText variant="secondary">
                  {t('dashboard.newLeads.detail', { count: dashboard.newLeadsMonth ?? 0 })}
                </AppText>
              </Card>
            </>
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
