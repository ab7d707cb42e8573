import { spacing } from '@slatebook/design-tokens';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFunnelBoard } from '../../api/funnels-api';
import { IconButton, QueryFallback, Screen, ScreenScrollView } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useAccess } from '../../hooks/useMembership';
import { useAppNavigation } from '../../navigation/navigation-actions';
import type { ScreenProps } from '../../navigation/route-types';
import { FunnelMenu } from './components/FunnelMenu';
import { LeadFormCard } from './components/LeadFormCard';
import { StageList } from './components/StageList';
import { StatusFilter } from './components/StatusFilter';
import type { OpportunityStatus } from './opportunity-text';

export function FunnelDetailsScreen({ route }: ScreenProps<'FunnelDetails'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const canAddOpportunity = useAccess('contacts');
  const { funnelId } = route.params;
  const [status, setStatus] = useState<OpportunityStatus>('open');
  const query = useFunnelBoard(funnelId, status);

  // While offline, a status that was never fetched must not show the previous status's rows.
  if (!query.data || (query.isPlaceholderData && query.isPaused)) {
    return (
      <Screen title={t('funnels.funnel.title')}>
        <ScreenScrollView>
          {status !== 'open' && <StatusFilter value={status} onChange={setStatus} />}
          <QueryFallback query={query} />
        </ScreenScrollView>
      </Screen>
    );
  }

  const { funnel, stages, statusTotals } = query.data;
  const { count, totalMinor } = statusTotals[status];
  return (
    <Screen
      title={funnel.name}
      subtitle={t(`funnels.summary.${status}`, { count, value: formatMoney(totalMinor) })}
      actions={
        <>
          <FunnelMenu funnel={funnel} />
          {canAddOpportunity && (
            <IconButton
              icon={Plus}
              label={t('funnels.opportunity.add')}
              variant="primary"
              requiresNetwork
              onPress={() => navigation.navigate('OpportunityEditor', { funnelId })}
            />
          )}
        </>
      }
    >
      <StageList
        funnelId={funnelId}
        stages={stages}
        status={status}
        onRefresh={query.refetch}
        header={
          <View style={styles.header}>
            <LeadFormCard funnel={funnel} />
            <StatusFilter value={status} totals={statusTotals} onChange={setStatus} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
});
