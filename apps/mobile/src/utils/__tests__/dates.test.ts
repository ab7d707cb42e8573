import { addDaysToKey, formatDateKey, formatTimezone, getDateKey } from '../dates';

test.each([
  ['Europe/London', '2027-01-10T12:00:00Z', 'London (GMT)'],
  ['Europe/London', '2027-06-12T12:00:00Z', 'London (GMT+1)'],
  ['Pacific/Honolulu', '2027-06-12T12:00:00Z', 'Honolulu (GMT-10)'],
  ['Asia/Kolkata', '2027-06-12T12:00:00Z', 'Kolkata (GMT+5:30)'],
  ['America/New_York', '2027-03-20T12:00:00Z', 'New York (GMT-4)'],
])('labels %s at %s', (timezone, instant, expected) => {
  expect(formatTimezone(timezone, instant)).toBe(expected);
});

test('the date of an instant depends on the timezone', () => {
  expect(getDateKey('2027-06-12T13:00:00Z', 'Pacific/Auckland')).toBe('2027-06-13');
});

test('adding days crosses a clock change', () => {
  expect(addDaysToKey('2027-03-27', 2)).toBe('2027-03-29');
});

test.each([
  ['2027-06-12', '12 Jun'],
  ['2028-06-12', '12 Jun 2028'],
])('in 2027, formats %s as %s', (date, expected) => {
  jest.setSystemTime(new Date('2027-06-01T12:00:00Z'));
  expect(formatDateKey(date, 'short', 'en-GB')).toBe(expected);
});
