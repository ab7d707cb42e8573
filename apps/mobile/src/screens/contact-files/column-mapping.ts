import type { ImportColumn } from '@slatebook/contracts';

type ColumnTarget = ImportColumn['target'];

const NAME_TARGETS = ['first_name', 'last_name', 'full_name'] as const;
const ADDRESS_TARGETS = ['email', 'phone'] as const;
export const BUILT_IN_TARGETS = [
  'ignore',
  ...NAME_TARGETS,
  ...ADDRESS_TARGETS,
  'company',
  'type',
  'tags',
  'owner',
] as const;

/** The value of the column's picker: a built-in target, or a custom field's ID. */
export function getTargetValue({ target, customFieldId }: ImportColumn): string {
  return customFieldId ?? target;
}

export function setTargetValue(column: ImportColumn, value: string): ImportColumn {
  const target = BUILT_IN_TARGETS.find((name) => name === value);
  return { ...column, target: target ?? 'custom_field', customFieldId: target ? null : value };
}

/** Returns what the mapping lacks for a contact, or null if it is complete. */
export function validateMapping(columns: ImportColumn[]): 'nameMissing' | 'addressMissing' | null {
  const hasTarget = (targets: readonly ColumnTarget[]) =>
    columns.some(({ target }) => targets.includes(target));
  if (!hasTarget(NAME_TARGETS)) return 'nameMissing';
  return hasTarget(ADDRESS_TARGETS) ? null : 'addressMissing';
}
