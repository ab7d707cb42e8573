import fc from 'fast-check';

import {
  buildTimeAxis,
  getDay,
  getLength,
  getWeekDates,
  listHourMarks,
  projectInterval,
} from '../day-geometry';
import { getInitialPosition, layOutBlocks } from '../grid-blocks';
import { convertToWallClock, HOUR_MS } from '../wall-clock';
import {
  buildAppointment,
  LONDON,
  PROPERTY_OPTIONS,
  zonedDateArbitrary,
} from './calendar-fixtures';

function buildWeek(date, timezone) {
  const days = getWeekDates(date).map((key) => getDay(key, timezone));
  return { days, axis: buildTimeAxis(days, timezone) };
}

function listBlockHours(entry, date) {
  const { days, axis } = buildWeek(date, LONDON);
  return days.map((day) =>
    layOutBlocks([entry], axis, day).flatMap(({ start, end }) => [start / HOUR_MS, end / HOUR_MS]),
  );
}

test.each([
  ['2027-03-28', 23, ['00:00', '02:00', '03:00']],
  ['2027-06-12', 24, ['00:00', '01:00', '02:00']],
  ['2027-10-31', 25, ['00:00', '01:00', '01:00']],
])('%s has %i hours in London', (date, hourCount, expectedTimes) => {
  const day = getDay(date, LONDON);
  const marks = listHourMarks(buildTimeAxis([day], LONDON), day, LONDON);

  expect(getLength(day)).toBe(hourCount * HOUR_MS);
  expect(marks).toHaveLength(hourCount);
  expect(marks.slice(0, 3).map(({ time }) => time)).toEqual(expectedTimes);
});

test('a week runs from Monday to Sunday', () => {
  const dates = getWeekDates('2027-01-03');

  expect([dates[0], dates[6]]).toEqual(['2026-12-28', '2027-01-03']);
});

test('a day holds exactly the instants of its date', () => {
  fc.assert(
    fc.property(zonedDateArbitrary, ({ date, timezone }) => {
      const { start, end } = getDay(date, timezone);
      const isOnDate = (instant) => convertToWallClock(instant, timezone).date === date;

      expect([start - 1, start, end - 1, end].map(isOnDate)).toEqual([false, true, true, false]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every hour of a week lines up with the same hour on the axis', () => {
  fc.assert(
    fc.property(zonedDateArbitrary, ({ date, timezone }) => {
      const { days, axis } = buildWeek(date, timezone);
      const listLabels = (day) =>
        listHourMarks(axis, day, timezone).map(
          ({ instant, position }) => `${convertToWallClock(instant, timezone).time}@${position}`,
        );

      expect(listLabels(axis.longestDay)).toEqual(expect.arrayContaining(days.flatMap(listLabels)));
    }),
    { ...PROPERTY_OPTIONS, numRuns: 50 },
  );
});

test('on the axis of one day, an interval keeps its elapsed length', () => {
  const quarterHours = fc.integer({ min: 1, max: 45 }).map((count) => (count * HOUR_MS) / 4);
  fc.assert(
    fc.property(zonedDateArbitrary, quarterHours, quarterHours, (zoned, offset, length) => {
      const day = getDay(zoned.date, zoned.timezone);
      const interval = { start: day.start + offset, end: day.start + offset + length };

      expect(projectInterval(buildTimeAxis([day], zoned.timezone), day, interval)).toEqual({
        start: offset,
        end: offset + length,
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('a multi-day entry has a block on each day that it covers', () => {
  const entry = buildAppointment({ startUtc: '2027-06-08T17:00Z', endUtc: '2027-06-10T08:00Z' });

  expect(listBlockHours(entry, '2027-06-08')).toEqual([[], [18, 24], [0, 24], [0, 9], [], [], []]);
});

test('an entry that ends at midnight has no block on the next day', () => {
  const entry = buildAppointment({ startUtc: '2027-06-07T21:00Z', endUtc: '2027-06-07T23:00Z' });

  expect(listBlockHours(entry, '2027-06-07').slice(0, 2)).toEqual([[22, 24], []]);
});

test('a very short entry at the end of a day stays inside the axis', () => {
  const entry = buildAppointment({ startUtc: '2027-06-07T22:55Z', endUtc: '2027-06-07T23:00Z' });

  expect(listBlockHours(entry, '2027-06-07')[0]).toEqual([23.5, 24]);
});

test.each([
  ['no block', [], 8],
  ['a block at 13:30', [[13.5, 15]], 13],
  ['a block that continues all day', [[0, 24]], 8],
  ['a block that continues until 02:00', [[0, 2]], 0],
])('a grid with %s opens at the expected hour', (_name, hours, expectedHour) => {
  const blocks = hours.map(([start, end]) => ({ start: start * HOUR_MS, end: end * HOUR_MS }));

  expect(getInitialPosition(blocks)).toBe(expectedHour * HOUR_MS);
});
