import type { Workflow } from '@slatebook/contracts';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, Pill } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { TRIGGER_APPEARANCES } from '../workflow-appearance';
import { describeStepProblem } from '../workflow-text';

interface WorkflowRowProps {
  workflow: Workflow;
  onPress(): void;
}

export function WorkflowRow({ workflow, onPress }: WorkflowRowProps) {
  const { t } = useTranslation();
  const { name, trigger, steps, runningCount } = workflow;
  const runningPill = runningCount > 0 && (
    <Pill label={t('workflows.list.running', { count: runningCount })} tone="blue" />
  );
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        t('workflows.steps.count', { count: steps.length }),
        t(`workflows.triggers.${trigger}.summary`),
      )}
      subtitleLineCount={2}
      leading={<IconTile {...TRIGGER_APPEARANCES[trigger]} />}
      trailing={
        steps.some(describeStepProblem) ? (
          <Pill label={t('workflows.list.needsAttention')} tone="red" />
        ) : (
          runningPill
        )
      }
      wrapsTrailing
      onPress={onPress}
    />
  );
}
