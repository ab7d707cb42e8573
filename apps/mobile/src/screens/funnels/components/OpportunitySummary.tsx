import type { Opportunity } from '@slatebook/contracts';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../api/error-messages';
import { useFunnel } from '../../../api/funnels-api';
import { useSaveOpportunity } from '../../../api/opportunities-api';
import { ChipGroup, Pill, RecordTitle, SelectField } from '../../../components';
import { ProgressCard } from '../../../components/ProgressCard';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMembership } from '../../../hooks/useMembership';
import { useIsOnline } from '../../../stores/connection-store';
import { showErrorToast, showToast } from '../../../stores/toast-store';
import { getDateKey } from '../../../utils/dates';
import { describeTimeInStage, OPPORTUNITY_STATUS_TONES } from '../opportunity-text';

interface OpportunitySummaryProps {
  opportunity: Opportunity;
}

export function OpportunitySummary({ opportunity }: OpportunitySummaryProps) {
  const { t } = useTranslation();
  const { formatMoney, formatDate, formatRelativeDate } = useFormatters();
  const { timezone } = useMembership();
  const isOnline = useIsOnline();
  const { id, status, stageId, stageName, eventDate } = opportunity;
  const isOpen = status === 'open';
  const { data: funnel } = useFunnel(opportunity.funnelId);
  const stages = funnel?.stages ?? [{ id: stageId, name: stageName }];
  const stageIndex = funnel?.stages.findIndex((stage) => stage.id === stageId) ?? -1;
  const saveOpportunity = useSaveOpportunity(id);
  const facts = [
    { label: t('funnels.opportunity.value'), value: formatMoney(opportunity.valueMinor) },
    {
      label: t('funnels.opportunity.eventDate'),
      value: eventDate ? formatDate(eventDate, 'medium') : t('funnels.opportunity.noEventDate'),
    },
    {
      label: t('funnels.opportunity.added'),
      value: formatRelativeDate(getDateKey(opportunity.createdAt, timezone), 'short'),
    },
  ];
  const stageFact = { label: t('funnels.opportunity.stage'), value: stageName };

  function changeStage(nextStageId: string): void {
    if (nextStageId === stageId) return;
    saveOpportunity.mutate(
      { stageId: nextStageId },
      {
        onSuccess: (saved) =>
          showToast({ message: t('funnels.opportunity.moved', { stage: saved.stageName }) }),
        onError: (error) => showErrorToast(getErrorMessage(error)),
      },
    );
  }

  return (
    <>
      <RecordTitle title={opportunity.contactName} />
      <ChipGroup>
        <Pill label={t(`funnels.status.${status}`)} tone={OPPORTUNITY_STATUS_TONES[status]} />
        <Pill label={opportunity.funnelName} tone="violet" />
        {opportunity.source === 'form' && <Pill label={t('funnels.opportunity.fromForm')} />}
      </ChipGroup>
      <ProgressCard
        stepCount={stages.length}
        reachedStepCount={status === 'won' ? stages.length : stageIndex + 1}
        facts={isOpen ? facts : [...facts, stageFact]}
      >
        {isOpen && (
          <SelectField
            label={t('funnels.opportunity.stage')}
            hint={describeTimeInStage(opportunity)}
            options={stages.map((stage) => ({ value: stage.id, label: stage.name }))}
            value={stageId}
            disabled={!isOnline || saveOpportunity.isPending}
            onChange={changeStage}
          />
        )}
      </ProgressCard>
    </>
  );
}
