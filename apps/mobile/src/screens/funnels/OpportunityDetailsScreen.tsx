import type { Opportunity } from '@slatebook/contracts';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { useDeleteOpportunity, useOpportunity } from '../../api/opportunities-api';
import {
  ActionMenu,
  CardSkeleton,
  IconButton,
  NotesSection,
  QueryView,
  Screen,
  ScreenScrollView,
} from '../../components';
import { usePane } from '../../hooks/usePane';
import { useAppNavigation } from '../../navigation/navigation-actions';
import type { ScreenProps } from '../../navigation/route-types';
import { requestConfirmation } from '../../stores/confirmation-store';
import { showToast } from '../../stores/toast-store';
import { OpportunityContactCard } from './components/OpportunityContactCard';
import { OpportunityOutcome } from './components/OpportunityOutcome';
import { OpportunitySummary } from './components/OpportunitySummary';

interface HeaderActionsProps {
  opportunity: Opportunity;
}

function HeaderActions({ opportunity: { id, contactName } }: HeaderActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { goBack } = usePane();
  const deleteOpportunity = useDeleteOpportunity(id, () => {
    if (navigation.isFocused()) goBack();
    showToast({ message: t('funnels.opportunity.deleted') });
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('funnels.opportunity.deleteTitle'),
      message: t('funnels.opportunity.deleteMessage', { name: contactName }),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteOpportunity.mutate();
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('funnels.opportunity.editTitle')}
        requiresNetwork
        onPress={() => navigation.navigate('OpportunityEditor', { opportunityId: id })}
      />
      <ActionMenu
        title={contactName}
        actions={[
          {
            label: t('funnels.opportunity.delete'),
            icon: Trash2,
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
    </>
  );
}

export function OpportunityDetailsScreen({ route }: ScreenProps<'OpportunityDetails'>) {
  const { t } = useTranslation();
  const query = useOpportunity(route.params.opportunityId);

  return (
    <Screen
      title={t('funnels.opportunity.title')}
      isTitleCompact
      actions={query.data?.status === 'open' && <HeaderActions opportunity={query.data} />}
    >
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<CardSkeleton lineCount={6} />}>
          {(opportunity) => (
            <>
              <OpportunitySummary opportunity={opportunity} />
              <OpportunityContactCard opportunity={opportunity} />
              <OpportunityOutcome opportunity={opportunity} />
              <NotesSection title={t('funnels.opportunity.notes')} notes={opportunity.notes} />
            </>
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
