import type {
  Workflow,
  WorkflowRequest,
  WorkflowStep,
  WorkflowStepRequest,
} from '@slatebook/contracts';
import { z } from 'zod/mini';

import { i18n } from '../../i18n';
import { requiredTextSchema } from '../../utils/schemas';
import { MINUTES_PER_UNIT } from './delay';

export const MAX_STEP_COUNT = 30;

/** Each step is validated in its own sheet, before it is added. */
export const workflowSchema = z.object({
  name: requiredTextSchema,
  trigger: z.custom<Workflow['trigger']>(),
  steps: z.array(z.custom<WorkflowStep>()),
  stopOnReply: z.boolean(),
});

export type WorkflowFormValues = z.infer<typeof workflowSchema>;

export function getWorkflowFormValues(workflow: Partial<Workflow> = {}): WorkflowFormValues {
  const { name = '', trigger = 'manual', steps = [], stopOnReply = false } = workflow;
  return { name, trigger, steps, stopOnReply };
}

/** Refers to no template or member, so that it is valid in an empty workspace. */
export function createFollowUpValues(): WorkflowFormValues {
  return {
    name: i18n.t('workflows.followUp.name'),
    trigger: 'manual',
    stopOnReply: true,
    steps: [
      { type: 'add_tag', tag: i18n.t('workflows.followUp.tag') },
      { type: 'delay', minutes: 2 * MINUTES_PER_UNIT.days },
      {
        type: 'notify_member',
        memberId: null,
        memberName: null,
        note: i18n.t('workflows.followUp.note'),
        problem: null,
      },
    ],
  };
}

/** Omits the read-only fields. */
function buildStepRequest(step: WorkflowStep): WorkflowStepRequest {
  switch (step.type) {
    case 'send_template':
      return { type: step.type, templateId: step.templateId };
    case 'assign_owner':
      return { type: step.type, memberId: step.memberId };
    case 'notify_member':
      return { type: step.type, memberId: step.memberId, note: step.note };
    default:
      return step;
  }
}

export function buildWorkflowRequest(values: WorkflowFormValues): WorkflowRequest {
  return { ...values, steps: values.steps.map(buildStepRequest) };
}
