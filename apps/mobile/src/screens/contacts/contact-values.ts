import type { Contact, ContactRequest, CustomField } from '@slatebook/contracts';

import { pickChangedFields } from '../../utils/forms';
import { getDecimalSeparator } from '../../utils/money';
import { formatPhone } from '../../utils/phone';
import { MAX_CUSTOM_NUMBER, MAX_TAG_COUNT } from './contact-limits';

type EditableField =
  'firstName' | 'lastName' | 'email' | 'phone' | 'company' | 'type' | 'source' | 'tags' | 'ownerId';

export interface ContactFormValues extends Pick<Contact, EditableField> {
  /** The text in the tag input. A save adds it as a tag. */
  tagDraft: string;
  /** Each custom value as text, by field ID. */
  customValues: Record<string, string | undefined>;
}

export interface ContactFormContext {
  fields: CustomField[];
  locale: string;
}

/** Refuses grouping separators, because `4,800` and `4.800` differ between locales. */
export function parseNumber(text: string, locale: string): number | null {
  const separator = getDecimalSeparator(locale);
  const pattern = new RegExp(`^-?(\\d+|\\d*[${separator}]\\d+)(e-\\d+)?$`);
  const value = Number(text.trim().replace(separator, '.'));
  return pattern.test(text.trim()) && Math.abs(value) <= MAX_CUSTOM_NUMBER ? value : null;
}

export function formatNumberInput(value: number, locale: string): string {
  return String(value).replace('.', getDecimalSeparator(locale));
}

export function hasTag(tags: string[], tag: string): boolean {
  return tags.some((other) => other.toLowerCase() === tag.toLowerCase());
}

/** Ignores blank text, a tag that differs only in case, and anything past `MAX_TAG_COUNT`. */
export function addTag(tags: string[], text: string): string[] {
  const tag = text.trim();
  return !tag || hasTag(tags, tag) || tags.length >= MAX_TAG_COUNT ? tags : [...tags, tag];
}

export function getContactFormValues(
  contact: Partial<Contact>,
  { fields, locale }: ContactFormContext,
): ContactFormValues {
  const customValues = Object.fromEntries(fields.map(({ id }) => [id, '']));
  for (const [fieldId, value] of Object.entries(contact.customValues ?? {})) {
    customValues[fieldId] =
      typeof value === 'number' ? formatNumberInput(value, locale) : (value ?? '');
  }
  return {
    firstName: contact.firstName ?? '',
    lastName: contact.lastName ?? '',
    email: contact.email ?? '',
    phone: formatPhone(contact.phone ?? ''),
    company: contact.company ?? '',
    type: contact.type ?? 'lead',
    source: contact.source ?? 'manual',
    tags: contact.tags ?? [],
    ownerId: contact.ownerId ?? null,
    tagDraft: '',
    customValues,
  };
}

/** With `savedValues`, the request holds only what differs from them, custom values included. */
export function buildContactRequest(
  values: ContactFormValues,
  { fields, locale }: ContactFormContext,
  savedValues?: ContactFormValues,
): ContactRequest {
  const { tagDraft, customValues, ...standardValues } = values;
  const fullRequest = { ...standardValues, tags: addTag(values.tags, tagDraft) };
  const request = savedValues ? pickChangedFields(savedValues, fullRequest) : fullRequest;
  const changedEntries = fields.flatMap(({ id, kind }) => {
    const text = customValues[id]?.trim() ?? '';
    if (text === (savedValues?.customValues[id] ?? '')) return [];
    return [[id, kind === 'number' ? parseNumber(text, locale) : text || null] as const];
  });
  return {
    ...request,
    customValues: changedEntries.length > 0 ? Object.fromEntries(changedEntries) : undefined,
  };
}
