import { buildAgendaRows } from '../agenda-rows';
import { buildAppointment, LONDON } from './calendar-fixtures';

const shoot = buildAppointment({
  id: 'shoot',
  startUtc: '2027-06-11T09:00Z',
  endUtc: '2027-06-13T23:00Z',
});
const call = buildAppointment({ id: 'call' });

function listRowKeys(entries, options) {
  const defaults = { firstDate: '2027-06-12', timezone: LONDON, hasNextPage: false };
  return buildAgendaRows(entries, { ...defaults, ...options }).map(({ key }) => key);
}

test('a multi-day entry is listed on each date that it covers from the first date on', () => {
  expect(listRowKeys([shoot, call])).toEqual([
    '2027-06-12',
    '2027-06-12/shoot',
    '2027-06-12/call',
    '2027-06-13',
    '2027-06-13/shoot',
  ]);
});

test('dates after the last loaded start wait for the next page', () => {
  expect(listRowKeys([shoot, call], { hasNextPage: true }).at(-1)).toBe('2027-06-12/call');
});

test('the first date has a header without any entry', () => {
  expect(listRowKeys([call], { firstDate: '2027-06-01' })).toEqual([
    '2027-06-01',
    '2027-06-12',
    '2027-06-12/call',
  ]);
});

test('an entry is listed under its date in the given timezone', () => {
  expect(listRowKeys([call], { timezone: 'Pacific/Auckland' }).at(-1)).toBe('2027-06-13/call');
});
