import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from '../api/api-error';
import { getErrorMessage, getMessageForCode } from '../api/error-messages';

/** Shows each server error beside its field. Any other error becomes `errors.root`. */
export function applyServerErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
    ([name]) => form.getValues(name as Path<Values>) !== undefined,
  );
  for (const [name, { code }] of fieldErrors) {
    const message = getMessageForCode(code, 'invalid');
    form.setError(name as Path<Values>, { message }, { shouldFocus: true });
  }
  if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
}

/** Returns the fields that differ, so that a save keeps other people's changes to the rest. */
export function pickChangedFields<Values extends object>(
  initial: Values,
  current: Values,
): Partial<Values> {
  const changedEntries = Object.entries(current).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initial[name as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
