import type { TemplateVariable, WorkflowRun, WorkflowStep } from '@slatebook/contracts';

import { i18n } from '../../i18n';
import { joinVariableLabels } from '../templates/variable-labels';
import { splitDelay } from './delay';

export function describeStep(step: WorkflowStep): string {
  switch (step.type) {
    case 'delay': {
      const { amount, unit } = splitDelay(step.minutes);
      return i18n.t(`workflows.steps.wait_${unit}`, { count: amount });
    }
    case 'send_template':
      return step.templateName
        ? i18n.t('workflows.steps.send', { name: step.templateName })
        : i18n.t('workflows.stepTypes.send_template.label');
    case 'add_tag':
      return i18n.t('workflows.steps.addTag', { tag: step.tag });
    case 'assign_owner':
      return i18n.t('workflows.steps.assign', { name: getMemberName(step) });
    case 'notify_member':
      return step.memberId
        ? i18n.t('workflows.steps.notify', { name: getMemberName(step) })
        : i18n.t('workflows.steps.notifyOwner');
  }
}

function getMemberName({ memberName }: { memberName: string | null }): string {
  return memberName ?? i18n.t('workflows.steps.formerMember');
}

/** Why the step would fail if it ran now. */
export function describeStepProblem(step: WorkflowStep): string | undefined {
  return 'problem' in step && step.problem
    ? i18n.t(`workflows.stepProblems.${step.problem}`)
    : undefined;
}

export function describeRunError({ errorCode, missingVariables }: WorkflowRun): string {
  const variables = joinVariableLabels(missingVariables as TemplateVariable['name'][]);
  return i18n.t(`workflows.runErrors.${errorCode || 'internal_error'}`, { variables });
}
