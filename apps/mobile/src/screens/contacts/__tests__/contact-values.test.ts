import fc from 'fast-check';

import {
  addTag,
  buildContactRequest,
  formatNumberInput,
  getContactFormValues,
  parseNumber,
} from '../contact-values';
import { buildContact, buildCustomField } from './contact-fixtures';

const context = {
  locale: 'en-GB',
  fields: [buildCustomField({ id: 'venue' }), buildCustomField({ id: 'guests', kind: 'number' })],
};
const savedValues = getContactFormValues(
  buildContact({ tags: ['wedding'], customValues: { venue: 'Priston Mill', guests: 0 } }),
  context,
);

test.each([
  ['120', 'en-GB', 120],
  [' -2.5 ', 'en-GB', -2.5],
  ['2,5', 'de-DE', 2.5],
  ['4,800', 'en-GB', null],
  ['4.800', 'de-DE', null],
  ['0x10', 'en-GB', null],
  ['', 'en-GB', null],
  ['1000000000000001', 'en-GB', null],
])('parses "%s" in %s as %s', (text, locale, expected) => {
  expect(parseNumber(text, locale)).toBe(expected);
});

test('parses every formatted number back to itself', () => {
  const numbers = fc.double({ min: -1e15, max: 1e15, noNaN: true });
  fc.assert(
    fc.property(numbers, fc.constantFrom('en-GB', 'de-DE'), (value, locale) => {
      return parseNumber(formatNumberInput(value, locale), locale) === value;
    }),
    { seed: 1 },
  );
});

test('never adds a blank tag, a duplicate in another case or a 31st tag', () => {
  fc.assert(
    fc.property(
      fc.array(fc.stringMatching(/^[a-fA-F ]{0,3}$/), { maxLength: 200, size: 'max' }),
      (texts) => {
        const tags = texts.reduce(addTag, []);
        expect(tags).not.toContain('');
        expect(new Set(tags.map((tag) => tag.toLowerCase())).size).toBe(tags.length);
        expect(tags.length).toBeLessThanOrEqual(30);
      },
    ),
    { seed: 1 },
  );
});

test('sends nothing for an unchanged contact', () => {
  expect(buildContactRequest(savedValues, context, savedValues)).toEqual({});
});

test('sends only the changed custom value, with null to clear it', () => {
  const values = { ...savedValues, customValues: { venue: ' ', guests: '0' } };
  expect(buildContactRequest(values, context, savedValues)).toEqual({
    customValues: { venue: null },
  });
});

test('omits the value of a field that has been removed', () => {
  const values = { ...savedValues, customValues: { ...savedValues.customValues, removed: 'x' } };
  expect(buildContactRequest(values, context, savedValues)).toEqual({});
});

test('saves a tag that was typed but not yet added', () => {
  const values = { ...savedValues, tagDraft: 'referral' };
  expect(buildContactRequest(values, context, savedValues)).toEqual({
    tags: ['wedding', 'referral'],
  });
});
