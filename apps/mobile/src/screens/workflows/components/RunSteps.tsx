import type { WorkflowRun, WorkflowStep } from '@slatebook/contracts';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../hooks/useFormatters';
import { getStepStatus, type StepStatus } from '../run-progress';
import type { Appearance } from '../workflow-appearance';
import { describeRunError } from '../workflow-text';
import { StepRow } from './StepRow';

const STATUS_APPEARANCES: Record<StepStatus, Partial<Appearance>> = {
  done: { icon: Check, tone: 'green' },
  current: { tone: 'blue' },
  failed: { icon: TriangleAlert, tone: 'red' },
  upcoming: { tone: 'slate' },
  skipped: { tone: 'slate' },
};

interface RunStepsProps {
  run: WorkflowRun;
}

export function RunSteps({ run }: RunStepsProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  function describeStatus(step: WorkflowStep, status: StepStatus): string {
    return status === 'current' && step.type === 'delay' && run.dueAt
      ? t('workflows.runs.waitingUntil', { time: formatDateTime(run.dueAt) })
      : t(`workflows.runs.stepStatus.${status}`);
  }

  return (
    <View>
      {run.steps.map((step, index) => {
        const status = getStepStatus(run, index);
        return (
          <StepRow
            key={index}
            step={step}
            isLast={index === run.steps.length - 1}
            appearance={STATUS_APPEARANCES[status]}
            detail={status === 'failed' ? undefined : describeStatus(step, status)}
            problem={status === 'failed' ? describeRunError(run) : undefined}
          />
        );
      })}
    </View>
  );
}
