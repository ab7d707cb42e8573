import type { CustomField, PatchedCustomFieldUpdateRequest } from '@slatebook/contracts';
import { z } from 'zod/mini';

import { i18n } from '../../i18n';
import { pickChangedFields } from '../../utils/forms';
import { requiredTextSchema, textSchema } from '../../utils/schemas';
import { FIELD_KINDS } from './field-kinds';

export const MAX_OPTION_COUNT = 100;
/** `savedName` is the option's name on the server, or empty for a new option. */
export const EMPTY_OPTION = { name: '', savedName: '' };

export function createFieldSchema(otherLabels: string[]) {
  const existingLabels = otherLabels.map((label) => label.toLowerCase());
  return z
    .object({
      label: requiredTextSchema.check(
        z.refine(
          (label) => !existingLabels.includes(label.toLowerCase()),
          i18n.t('customFields.editor.duplicateLabel'),
        ),
      ),
      kind: z.enum(FIELD_KINDS),
      required: z.boolean(),
      optionRows: z.array(z.object({ name: textSchema, savedName: z.string() })),
    })
    .check(
      z.superRefine(({ kind, optionRows }, context) => {
        if (kind !== 'select') return;
        const names = optionRows.map(({ name }) => name.toLowerCase());
        const addIssue = (index: number, message: string) =>
          context.addIssue({ code: 'custom', path: ['optionRows', index, 'name'], message });
        if (!names.some(Boolean)) addIssue(0, i18n.t('customFields.editor.optionsRequired'));
        names.forEach((name, index) => {
          if (name && names.indexOf(name) < index)
            addIssue(index, i18n.t('customFields.editor.duplicateOption'));
        });
      }),
    );
}

export type FieldFormValues = z.infer<ReturnType<typeof createFieldSchema>>;

export function getFieldFormValues(field?: CustomField): FieldFormValues {
  const { label = '', kind = 'text', required = false, options = [] } = field ?? {};
  const optionRows = options.map((name) => ({ name, savedName: name }));
  return { label, kind, required, optionRows: options.length > 0 ? optionRows : [EMPTY_OPTION] };
}

/** Blank option rows are dropped. With `savedField`, the request holds only what differs. */
export function buildFieldRequest(
  { optionRows, ...values }: FieldFormValues,
  savedField?: CustomField,
): PatchedCustomFieldUpdateRequest {
  const rows = values.kind === 'select' ? optionRows.filter(({ name }) => name) : [];
  const request = { ...values, options: rows.map(({ name }) => name) };
  if (!savedField) return request;
  const renamedOptions = rows
    .filter(({ name, savedName }) => savedName && savedName !== name)
    .map(({ name, savedName }) => ({ oldName: savedName, newName: name }));
  return {
    ...pickChangedFields(savedField, request),
    ...(renamedOptions.length > 0 && { renamedOptions }),
  };
}

/** Returns the options of `savedField` whose values `request` clears from contacts. */
export function listRemovedOptions(
  savedField: CustomField,
  request: PatchedCustomFieldUpdateRequest,
): string[] {
  const { options = savedField.options, renamedOptions = [] } = request;
  const retainedNames = [...options, ...renamedOptions.map(({ oldName }) => oldName)];
  return savedField.options.filter((name) => !retainedNames.includes(name));
}
