import fc from 'fast-check';

import { createMoneyFormatter, formatMoneyInput, parseMoney } from '../money';

const GBP = { locale: 'en-GB', currency: 'GBP', digits: 2 };
const JPY = { locale: 'en-GB', currency: 'JPY', digits: 0 };
const KWD = { locale: 'en-GB', currency: 'KWD', digits: 3 };
const EUR_IN_GERMANY = { locale: 'de-DE', currency: 'EUR', digits: 2 };

test.each([
  ['250000', JPY, 250000],
  ['1.005', KWD, 1005],
  ['19.99', GBP, 1999],
  ['4,800', GBP, 480000],
  ['.5', GBP, 50],
  ['1,20,000', GBP, 12000000],
  ['1.234,5', EUR_IN_GERMANY, 123450],
])('parses %s', (text, format, expected) => {
  expect(parseMoney(text, format)).toBe(expected);
});

test.each([
  ['10.5', JPY],
  ['19,99', GBP],
  ['19.99', EUR_IN_GERMANY],
  ['1.005', GBP],
  ['1.2.3', GBP],
  ['-5', GBP],
  ['1e3', GBP],
  ['.', GBP],
  ['99999999999999', GBP],
])('refuses %s', (text, format) => {
  expect(parseMoney(text, format)).toBeNull();
});

test('an amount survives being shown in a field and parsed again', () => {
  const formats = fc.constantFrom(GBP, JPY, KWD, EUR_IN_GERMANY);
  const property = fc.property(fc.integer({ min: 0, max: 1e12 }), formats, (minor, format) => {
    expect(parseMoney(formatMoneyInput(minor, format), format)).toBe(minor);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [480000, '£4,800'],
  [1999, '£19.99'],
  [1990, '£19.90'],
])('formats %d as %s', (minor, expected) => {
  expect(createMoneyFormatter(GBP)(minor)).toBe(expected);
});
