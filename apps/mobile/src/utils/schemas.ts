import { z } from 'zod/mini';

import { i18n } from '../i18n';

/** Less strict than the server's validation, which is authoritative. */
export function isEmailAddress(text: string): boolean {
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(text);
}

export const textSchema = z.string().check(z.trim());

export const requiredTextSchema = textSchema.check(
  z.minLength(1, i18n.t('common.errors.required')),
);

export const emailSchema = textSchema.check(
  z.refine(isEmailAddress, i18n.t('common.errors.invalid_email')),
);
