import type { Member, Template, WorkflowStep } from '@slatebook/contracts';
import { z } from 'zod/mini';

import { i18n } from '../../i18n';
import { textSchema } from '../../utils/schemas';
import { DELAY_UNITS, MAX_DELAY_MINUTES, MINUTES_PER_UNIT, splitDelay } from './delay';

export type StepType = WorkflowStep['type'];

/** The `memberId` option that the API represents as null. */
export const CONTACT_OWNER_OPTION = 'contact-owner';

/** One flat shape for all step types. A type validates and uses only its own fields. */
const stepFieldsSchema = z.object({
  amount: textSchema,
  unit: z.enum(DELAY_UNITS),
  templateId: z.string(),
  tag: textSchema,
  memberId: z.string(),
  note: textSchema,
});

export type StepFormValues = z.infer<typeof stepFieldsSchema>;

function getDelayMinutes({ amount, unit }: StepFormValues): number {
  return Number(amount) * MINUTES_PER_UNIT[unit];
}

export function createStepSchema(type: StepType) {
  function createCheck(
    field: keyof StepFormValues,
    error: string,
    isValid = (values: StepFormValues) => values[field] !== '',
  ) {
    return z.refine<StepFormValues>(isValid, { path: [field], error });
  }
  const memberCheck = createCheck('memberId', i18n.t('workflows.stepEditor.memberRequired'));
  const checks = {
    delay: [
      createCheck('amount', i18n.t('workflows.stepEditor.invalidAmount'), ({ amount }) =>
        /^0*[1-9]\d*$/.test(amount),
      ),
      createCheck(
        'amount',
        i18n.t('workflows.stepEditor.delayTooLong'),
        (values) => getDelayMinutes(values) <= MAX_DELAY_MINUTES,
      ),
    ],
    send_template: [createCheck('templateId', i18n.t('workflows.stepEditor.templateRequired'))],
    add_tag: [createCheck('tag', i18n.t('common.errors.required'))],
    assign_owner: [memberCheck],
    notify_member: [memberCheck],
  };
  return stepFieldsSchema.check(...checks[type]);
}

/** A deleted template or a removed member is left unselected, so that the user picks another. */
export function getStepFormValues(type: StepType, step?: WorkflowStep): StepFormValues {
  const values: StepFormValues = {
    amount: '1',
    unit: 'days',
    templateId: '',
    tag: '',
    memberId: type === 'notify_member' ? CONTACT_OWNER_OPTION : '',
    note: '',
  };
  if (!step) return values;
  if (step.type === 'delay') {
    const { amount, unit } = splitDelay(step.minutes);
    return { ...values, amount: String(amount), unit };
  }
  if (step.type === 'add_tag') return { ...values, tag: step.tag };
  if (step.type === 'send_template') {
    return { ...values, templateId: step.problem === 'template_deleted' ? '' : step.templateId };
  }
  const memberId = step.problem ? '' : (step.memberId ?? CONTACT_OWNER_OPTION);
  return { ...values, memberId, note: step.type === 'notify_member' ? step.note : '' };
}

interface StepReferences {
  templates: Template[];
  members: Member[];
}

/** Returns the step as the server would describe it, with the name and problem of its record. */
export function buildStep(
  type: StepType,
  values: StepFormValues,
  { templates, members }: StepReferences,
): WorkflowStep {
  const { templateId, tag, memberId, note } = values;
  const memberName = members.find(({ id }) => id === memberId)?.name ?? null;
  switch (type) {
    case 'delay':
      return { type, minutes: getDelayMinutes(values) };
    case 'add_tag':
      return { type, tag };
    case 'send_template': {
      const template = templates.find(({ id }) => id === templateId);
      const problem = template && template.approval !== 'approved' ? 'template_not_approved' : null;
      return { type, templateId, templateName: template?.name ?? null, problem };
    }
    case 'assign_owner':
      return { type, memberId, memberName, problem: null };
    case 'notify_member': {
      const recipientId = memberId === CONTACT_OWNER_OPTION ? null : memberId;
      return { type, memberId: recipientId, note, memberName, problem: null };
    }
  }
}
