import type { PatchedTemplateWriteRequest, Template, TemplateOptions } from '@slatebook/contracts';
import { z } from 'zod/mini';

import { i18n } from '../../i18n';
import { pickChangedFields } from '../../utils/forms';
import { requiredTextSchema } from '../../utils/schemas';
import { CHANNELS } from '../conversations/channels';
import { countCharacters, parseBody } from './template-body';

const templateFieldsSchema = z.object({
  channel: z.enum(CHANNELS),
  name: requiredTextSchema,
  body: requiredTextSchema,
  mediaAssetId: z.nullable(z.string()),
});

export type TemplateFormValues = z.infer<typeof templateFieldsSchema>;

/** Mirrors the server's checks, so that the editor can report an error before saving. */
export function getBodyError(
  { body, channel }: Pick<TemplateFormValues, 'body' | 'channel'>,
  { variables, maxBodyLengths }: TemplateOptions,
): string | undefined {
  const excessCount = countCharacters(body) - maxBodyLengths[channel];
  if (excessCount > 0) {
    const channelName = i18n.t(`templates.channel.${channel}`);
    return i18n.t('templates.editor.tooLong', { count: excessCount, channel: channelName });
  }
  const segments = parseBody(body, variables);
  if (segments.some(({ kind, text }) => kind === 'text' && /[{}]/.test(text))) {
    return i18n.t('templates.errors.unbalanced_braces');
  }
  const placeholder = segments.find(({ kind }) => kind === 'unknownVariable')?.text;
  return placeholder && i18n.t('templates.editor.unknownVariable', { placeholder });
}

export function createTemplateSchema(options: TemplateOptions) {
  return templateFieldsSchema.check(
    z.superRefine((values, context) => {
      const message = getBodyError(values, options);
      if (message) context.addIssue({ code: 'custom', path: ['body'], message });
    }),
  );
}

export function getTemplateFormValues(template: Partial<Template> = {}): TemplateFormValues {
  const { channel = 'chat', name = '', body = '', mediaAssetId = null } = template;
  return { channel, name, body, mediaAssetId };
}

/** An approval covers the channel, the body and the video, but not the name. */
export function hasContentChanged(
  initial: TemplateFormValues,
  current: TemplateFormValues,
): boolean {
  return (
    current.channel !== initial.channel ||
    current.body.trim() !== initial.body ||
    current.mediaAssetId !== initial.mediaAssetId
  );
}

/**
 * An update sends only the changed fields. With `approve` it sends all of the content, so that the
 * approval cannot cover another member's concurrent edit.
 */
export function buildTemplateRequest(
  initial: TemplateFormValues | undefined,
  current: TemplateFormValues,
  approve: boolean,
): PatchedTemplateWriteRequest {
  const changes = initial ? pickChangedFields(initial, current) : current;
  const { channel, body, mediaAssetId } = current;
  return approve ? { ...changes, channel, body, mediaAssetId, approve } : changes;
}
