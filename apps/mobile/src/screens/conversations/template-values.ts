import type { TemplatePreview, TemplateSegment } from '@slatebook/contracts';

import type { OutgoingMessage } from './message-sending';

export type VariableName = TemplatePreview['missingVariables'][number];
export type TypedValues = Partial<Record<VariableName, string>>;

/** What the sender has chosen and typed in the picker. */
export interface TemplateInputs {
  projectId?: string;
  appointmentId?: string;
  values: TypedValues;
}

export const MAX_VALUE_LENGTH = 200;
const PROJECT_VARIABLES: VariableName[] = ['project_title', 'shoot_date', 'due_date'];

/** The missing variables to ask for, without those that a pending choice of record may supply. */
export function listPromptedVariables(preview: TemplatePreview): VariableName[] {
  const needsProject = preview.projectChoices.length > 0 && !preview.projectId;
  const needsAppointment = preview.appointmentChoices.length > 0 && !preview.appointmentId;
  return preview.missingVariables.filter(
    (name) =>
      !(needsProject && PROJECT_VARIABLES.includes(name)) &&
      !(needsAppointment && name === 'appointment_time'),
  );
}

export function listUnfilledVariables(preview: TemplatePreview, values: TypedValues) {
  return preview.missingVariables.filter((name) => !values[name]?.trim());
}

/** Puts typed values into the missing segments. A value from a record is never replaced. */
export function fillSegments(segments: TemplateSegment[], values: TypedValues): TemplateSegment[] {
  return segments.map((segment) => {
    const text = segment.isMissing && segment.variable && values[segment.variable]?.trim();
    return text ? { ...segment, text, isMissing: false } : segment;
  });
}

export function buildTemplateMessage(
  preview: TemplatePreview,
  values: TypedValues,
  idempotencyKey: string,
): OutgoingMessage {
  const { template, segments, missingVariables, projectId, appointmentId } = preview;
  const variables = Object.fromEntries(
    missingVariables.map((name) => [name, values[name]?.trim() ?? '']),
  );
  return {
    channel: template.channel,
    subject: '',
    body: fillSegments(segments, values)
      .map(({ text }) => text)
      .join(''),
    templateName: template.name,
    media: template.media,
    request: { idempotencyKey, templateId: template.id, projectId, appointmentId, variables },
  };
}
