import type { Project } from '@slatebook/contracts';
import { z } from 'zod/mini';

import { createMoneySchema } from '../../components';
import { i18n } from '../../i18n';
import { formatMoneyInput, type MoneyFormat } from '../../utils/money';
import { requiredTextSchema, textSchema } from '../../utils/schemas';
import { PROJECT_STATUSES } from './project-status';
import { PROJECT_TYPES } from './project-types';

export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 10_000;

export function createProjectSchema(moneyFormat: MoneyFormat) {
  return z
    .object({
      title: requiredTextSchema,
      contactId: z.string().check(z.minLength(1, i18n.t('projects.editor.clientRequired'))),
      type: z.enum(PROJECT_TYPES),
      status: z.enum(PROJECT_STATUSES),
      shootDate: z.nullable(z.string()),
      dueDate: z.nullable(z.string()),
      valueMinor: createMoneySchema(moneyFormat),
      assigneeIds: z.array(z.string()),
      notes: textSchema,
    })
    .check(
      z.refine(({ shootDate, dueDate }) => !shootDate || !dueDate || dueDate >= shootDate, {
        path: ['dueDate'],
        error: i18n.t('projects.errors.due_before_shoot'),
        // By default an invalid amount would skip this check.
        when: () => true,
      }),
    );
}

export type ProjectFormInput = z.input<ReturnType<typeof createProjectSchema>>;
export type ProjectFields = z.output<ReturnType<typeof createProjectSchema>>;

export function getProjectFields({
  title = '',
  contactId = '',
  type = 'wedding',
  status = 'inquiry',
  shootDate = null,
  dueDate = null,
  valueMinor = 0,
  assigneeIds = [],
  notes = '',
}: Partial<Project>): ProjectFields {
  return { title, contactId, type, status, shootDate, dueDate, valueMinor, assigneeIds, notes };
}

export function getFormInput(fields: ProjectFields, moneyFormat: MoneyFormat): ProjectFormInput {
  return {
    ...fields,
    valueMinor: fields.valueMinor ? formatMoneyInput(fields.valueMinor, moneyFormat) : '',
  };
}
