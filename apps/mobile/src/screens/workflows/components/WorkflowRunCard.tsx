import type { WorkflowRun } from '@slatebook/contracts';
import { colors, spacing, type Tone } from '@slatebook/design-tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWorkflowRunAction } from '../../../api/workflows-api';
import { AppText, Button, Icon, ListRow, Pill, RowGroup } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { requestConfirmation } from '../../../stores/confirmation-store';
import { getFirstName, joinDetails } from '../../../utils/text';
import { RunSteps } from './RunSteps';

const STATUS_TONES: Record<WorkflowRun['status'], Tone> = {
  running: 'blue',
  completed: 'green',
  failed: 'red',
  stopped: 'slate',
};

interface WorkflowRunCardProps {
  run: WorkflowRun;
}

/** A running or failed run shows its steps until the user collapses it. */
export function WorkflowRunCard({ run }: WorkflowRunCardProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const stopRun = useWorkflowRunAction(run.id, 'stop');
  const retryRun = useWorkflowRunAction(run.id, 'retry');
  const [expandedOverride, setExpandedOverride] = useState<boolean>();
  const { workflowName: name, status } = run;
  const isExpanded = expandedOverride ?? (status === 'running' || status === 'failed');

  async function confirmStop(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('workflows.runs.stopTitle', { name }),
      message: t('workflows.runs.stopMessage'),
      confirmLabel: t('workflows.runs.stopConfirm'),
      cancelLabel: t('workflows.runs.stopCancel'),
      isDestructive: true,
    });
    if (isConfirmed) stopRun.mutate();
  }

  return (
    <RowGroup testID="workflow-run">
      <ListRow
        aria-expanded={isExpanded}
        title={name}
        subtitle={joinDetails(formatDateTime(run.createdAt), getFirstName(run.startedByName ?? ''))}
        subtitleLineCount={2}
        trailing={
          <>
            <Pill label={t(`workflows.runs.status.${status}`)} tone={STATUS_TONES[status]} />
            <Icon
              icon={isExpanded ? ChevronUp : ChevronDown}
              size={18}
              color={colors.textCaption}
            />
          </>
        }
        onPress={() => setExpandedOverride(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.body}>
          {run.steps.length > 0 ? (
            <RunSteps run={run} />
          ) : (
            <AppText variant="secondary">{t('workflows.steps.count', { count: 0 })}</AppText>
          )}
          {run.stopReason !== '' && (
            <AppText variant="secondary">{t(`workflows.stopReasons.${run.stopReason}`)}</AppText>
          )}
          {status === 'running' && (
            <Button
              label={t('workflows.runs.stop')}
              aria-label={t('workflows.runs.stopLabel', { name })}
              variant="secondary"
              size="header"
              isLoading={stopRun.isPending}
              requiresNetwork
              onPress={confirmStop}
            />
          )}
          {run.canRetry && (
            <Button
              label={t('common.actions.retry')}
              aria-label={t('workflows.runs.retryLabel', { name })}
              size="header"
              isLoading={retryRun.isPending}
              requiresNetwork
              onPress={() => retryRun.mutate()}
            />
          )}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
