import { i18n } from '../i18n';
import { translation } from '../i18n/resources';
import { ApiError } from './api-error';

/** Returns the wording of `code` from the `errors` object of any feature's translations. */
export function getMessageForCode(code: string, fallback: 'invalid' | 'unknown'): string {
  const keys = Object.keys(translation).map((feature) => `${feature}.errors.${code}`);
  return i18n.t(keys, { defaultValue: i18n.t(`common.errors.${fallback}`) });
}

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('common.errors.unknown');
  const [fieldError] = Object.values(error.fields);
  if (fieldError) return getMessageForCode(fieldError.code, 'invalid');
  return getMessageForCode(error.code, 'unknown');
}
