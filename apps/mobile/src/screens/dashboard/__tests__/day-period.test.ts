import { getDayPeriod } from '../day-period';

test.each([
  ['2027-06-14T15:59:00Z', 'evening'],
  ['2027-06-14T16:00:00Z', 'morning'],
  ['2027-06-15T00:00:00Z', 'afternoon'],
  ['2027-06-15T06:00:00Z', 'evening'],
])('%s is %s in Auckland', (instant, expectedPeriod) => {
  expect(getDayPeriod(Date.parse(instant), 'Pacific/Auckland')).toBe(expectedPeriod);
});
