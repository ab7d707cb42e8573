import type { Opportunity } from '@slatebook/contracts';
import FunnelIcon from 'lucide-react-native/icons/funnel';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpportunities, useOpportunityTotals } from '../../api/opportunities-api';
import { Button, EmptyState, PagedList, Screen } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useAccess } from '../../hooks/useMembership';
import { useAppNavigation } from '../../navigation/navigation-actions';
import type { ScreenProps } from '../../navigation/route-types';
import { joinDetails } from '../../utils/text';
import { OpportunityRow } from './components/OpportunityRow';

/** The opportunities behind a dashboard figure, a stage's total or a contact's section. */
export function OpportunitiesScreen({ route }: ScreenProps<'Opportunities'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const canAddOpportunity = useAccess('contacts');
  const { title, filters } = route.params;
  const { funnelId, stageId, contactId, wonThisMonth } = filters;
  const query = useOpportunities(filters);
  const { data: totals } = useOpportunityTotals(filters);
  const renderRow = useCallback(
    (opportunity: Opportunity) => (
      <OpportunityRow opportunity={opportunity} context={stageId ? 'stage' : undefined} />
    ),
    [stageId],
  );

  const emptyState = (
    <EmptyState
      icon={wonThisMonth ? Trophy : FunnelIcon}
      tone={wonThisMonth ? 'green' : 'violet'}
      title={t('funnels.opportunities.emptyTitle')}
      message={t(`funnels.opportunities.${wonThisMonth ? 'emptyWonMessage' : 'emptyMessage'}`)}
    >
      {canAddOpportunity && (
        <Button
          label={t('funnels.opportunity.add')}
          icon={Plus}
          requiresNetwork
          onPress={() => navigation.navigate('OpportunityEditor', { funnelId, stageId, contactId })}
        />
      )}
    </EmptyState>
  );

  return (
    <Screen
      title={title}
      subtitle={
        totals &&
        joinDetails(
          t('funnels.opportunityCount', { count: totals.count }),
          formatMoney(totals.totalMinor),
        )
      }
    >
      <PagedList query={query} renderRow={renderRow} empty={emptyState} />
    </Screen>
  );
}
