import fc from 'fast-check';

import {
  changeEnd,
  changeStart,
  createSchedule,
  createTimeInput,
  findScheduleError,
  getDefaultStart,
  getScheduleInterval,
  parseTimeInput,
} from '../editor/schedule';
import { HOUR_MS, MINUTE_MS } from '../wall-clock';
import { LONDON, PROPERTY_OPTIONS, zonedInstantArbitrary } from './calendar-fixtures';

function parseLondonTime(text, after) {
  const [date, time] = text.split(' ');
  return parseTimeInput({ date, time }, LONDON, after);
}

const schedule = createSchedule(parseLondonTime('2027-03-27 10:00'), HOUR_MS, LONDON);

test('300 minutes from 22:00 on 2027-10-30 in London end at 02:00 UTC', () => {
  const { end } = createSchedule(parseLondonTime('2027-10-30 22:00'), 300 * MINUTE_MS, LONDON);

  expect(end).toEqual({
    date: '2027-10-31',
    time: '02:00',
    instant: Date.parse('2027-10-31T02:00Z'),
  });
});

test('a start in a DST gap is an error', () => {
  const changed = changeStart(schedule, parseLondonTime('2027-03-28 01:30'), LONDON);

  expect(findScheduleError(changed)).toEqual({ field: 'start', code: 'nonexistent_time' });
  expect(getScheduleInterval(changed)).toBeNull();
});

test.each([
  ['2027-03-28 01:30', 'nonexistent_time'],
  ['2027-03-27 10:00', 'end_before_start'],
  ['2027-04-27 11:01', 'duration_too_long'],
  ['2100-01-01 10:00', 'out_of_range'],
])('the end %s is the error %s, and keeps the last valid duration', (text, code) => {
  const changed = changeEnd(schedule, parseLondonTime(text));

  expect(findScheduleError(changed)).toEqual({ field: 'end', code });
  expect(changed.durationMs).toBe(HOUR_MS);
});

test('a repeated end time resolves to the occurrence after the start', () => {
  const start = parseLondonTime('2027-10-31 01:45');

  expect(parseLondonTime('2027-10-31 01:15', start.instant).instant).toBe(
    start.instant + 30 * MINUTE_MS,
  );
});

test('a change of start keeps the elapsed time that the end set', () => {
  const durationArbitrary = fc.integer({ min: 1, max: 3000 }).map((count) => count * MINUTE_MS);
  fc.assert(
    fc.property(zonedInstantArbitrary, durationArbitrary, ({ instant, timezone }, durationMs) => {
      const extended = changeEnd(
        schedule,
        createTimeInput(schedule.start.instant + durationMs, timezone),
      );
      const moved = changeStart(extended, createTimeInput(instant, timezone), timezone);

      expect(getScheduleInterval(moved)).toEqual({ start: instant, end: instant + durationMs });
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [undefined, '2027-06-12 07:10', '2027-06-12 09:00'],
  ['2027-06-12', '2027-06-12 14:20', '2027-06-12 15:00'],
  ['2027-06-12', '2027-06-12 23:20', '2027-06-13 09:00'],
  ['2027-08-01', '2027-06-12 14:20', '2027-08-01 09:00'],
])('the default start for %s at %s is %s', (date, nowText, expectedText) => {
  expect(getDefaultStart(date, LONDON, parseLondonTime(nowText).instant)).toEqual(
    parseLondonTime(expectedText),
  );
});
