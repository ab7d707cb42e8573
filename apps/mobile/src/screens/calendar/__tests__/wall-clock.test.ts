import fc from 'fast-check';

import { convertToWallClock, findInstants } from '../wall-clock';
import { LONDON, PROPERTY_OPTIONS, zonedInstantArbitrary } from './calendar-fixtures';

test.each([
  ['2027-06-12', '10:00'],
  ['2027-03-20', '11:00'],
])('15:00 in London on %s is %s in New York', (date, expectedTime) => {
  const [instant] = findInstants({ date, time: '15:00' }, LONDON);

  expect(convertToWallClock(instant, 'America/New_York')).toEqual({ date, time: expectedTime });
});

test('a local time in a DST gap has no instant', () => {
  expect(findInstants({ date: '2027-03-28', time: '01:30' }, LONDON)).toEqual([]);
});

test('a repeated local time has two instants, earliest first', () => {
  expect(findInstants({ date: '2027-10-31', time: '01:30' }, LONDON)).toEqual([
    Date.parse('2027-10-31T00:30Z'),
    Date.parse('2027-10-31T01:30Z'),
  ]);
});

test('convertToWallClock agrees with Intl', () => {
  fc.assert(
    fc.property(zonedInstantArbitrary, ({ instant, timezone }) => {
      const { date, time } = convertToWallClock(instant, timezone);
      const expectedText = new Date(instant).toLocaleString('sv-SE', { timeZone: timezone });

      expect(`${date} ${time}:00`).toBe(expectedText);
    }),
    PROPERTY_OPTIONS,
  );
});

test('findInstants inverts convertToWallClock', () => {
  fc.assert(
    fc.property(zonedInstantArbitrary, ({ instant, timezone }) => {
      const wallClock = convertToWallClock(instant, timezone);
      const instants = findInstants(wallClock, timezone);

      expect(instants).toContain(instant);
      for (const other of instants) expect(convertToWallClock(other, timezone)).toEqual(wallClock);
    }),
    PROPERTY_OPTIONS,
  );
});
