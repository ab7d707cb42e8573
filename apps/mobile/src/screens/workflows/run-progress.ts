import type { WorkflowRun } from '@slatebook/contracts';

export type StepStatus = 'done' | 'current' | 'failed' | 'upcoming' | 'skipped';

export function getStepStatus(
  { status, currentStepIndex }: Pick<WorkflowRun, 'status' | 'currentStepIndex'>,
  stepIndex: number,
): StepStatus {
  if (stepIndex < currentStepIndex) return 'done';
  const isCurrent = stepIndex === currentStepIndex;
  if (status === 'running') return isCurrent ? 'current' : 'upcoming';
  return status === 'failed' && isCurrent ? 'failed' : 'skipped';
}
