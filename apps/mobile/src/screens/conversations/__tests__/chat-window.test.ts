import { countRemainingMinutes } from '../chat-window';

const openWindow = { isChatWindowOpen: true, chatWindowEndsAt: '2027-01-05T09:00:00Z' };

test.each([
  ['2027-01-04T08:55:00Z', 1440],
  ['2027-01-05T07:30:00Z', 90],
  ['2027-01-05T08:59:59Z', 1],
  ['2027-01-05T09:00:01Z', 0],
  ['2027-01-06T09:00:00Z', 0],
])('at %s, %i minutes remain', (now, expected) => {
  expect(countRemainingMinutes(openWindow, Date.parse(now))).toBe(expected);
});

test('a window that the server closed stays closed on a slow device clock', () => {
  const closedWindow = { ...openWindow, isChatWindowOpen: false };
  expect(countRemainingMinutes(closedWindow, Date.parse('2027-01-05T08:00:00Z'))).toBe(0);
});
