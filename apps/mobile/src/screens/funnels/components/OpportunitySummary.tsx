import type { Opportunity } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../api/error-messages';
import { useFunnel } from '../../../api/funnels-api';
import { useSaveOpportunity } from '../../../api/opportunities-api';
import { AppText, Card, ChipGroup, Pill, ProgressBar, SelectField } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMembership } from '../../../hooks/useMembership';
import { useIsOnline } from '../../../stores/connection-store';
import { showErrorToast, showToast } from '../../../stores/toast-store';
import { getDateKey } from '../../../utils/dates';
import { describeTimeInStage, OPPORTUNITY_STATUS_TONES } from '../opportunity-text';

interface FactProps {
  label: string;
  value: string;
}

function Fact({ label, value }: FactProps) {
  return (
    <View accessible style={styles.fact}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </View>
  );
}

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
  const stages = useFunnel(opportunity.funnelId).data?.stages ?? [{ id: stageId, name: stageName }];
  const stageIndex = stages.findIndex((stage) => stage.id === stageId);
  const saveOpportunity = useSaveOpportunity(id);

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
      <AppText role="heading" variant="title" numberOfLines={3}>
        {opportunity.contactName}
      </AppText>
      <ChipGroup>
        <Pill label={t(`funnels.status.${status}`)} tone={OPPORTUNITY_STATUS_TONES[status]} />
        <Pill label={opportunity.funnelName} tone="violet" />
        {opportunity.source === 'form' && <Pill label={t('funnels.opportunity.fromForm')} />}
      </ChipGroup>
      <Card style={styles.card}>
        <View style={styles.steps}>
          {stages.map((stage, index) => (
            <View key={stage.id} style={styles.step}>
              <ProgressBar fraction={index <= stageIndex || status === 'won' ? 1 : 0} />
            </View>
          ))}
        </View>
        <View style={styles.facts}>
          <Fact
            label={t('funnels.opportunity.value')}
            value={formatMoney(opportunity.valueMinor)}
          />
          <Fact
            label={t('funnels.opportunity.eventDate')}
            value={
              eventDate ? formatDate(eventDate, 'medium') : t('funnels.opportunity.noEventDate')
            }
          />
          <Fact
            label={t('funnels.opportunity.added')}
            value={formatRelativeDate(getDateKey(opportunity.createdAt, timezone), 'short')}
          />
        </View>
        {isOpen ? (
          <SelectField
            label={t('funnels.opportunity.stage')}
            hint={describeTimeInStage(opportunity)}
            options={stages.map((stage) => ({ value: stage.id, label: stage.name }))}
            value={stageId}
            disabled={!isOnline || saveOpportunity.isPending}
            onChange={changeStage}
          />
        ) : (
          <Fact label={t('funnels.opportunity.stage')} value={stageName} />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fact: { flexGrow: 1, gap: 2 },
});
