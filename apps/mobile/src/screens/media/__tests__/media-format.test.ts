import { convertToMegabytes, formatDuration } from '../media-format';

test.each([
  [0.2, '0:01'],
  [48, '0:48'],
  [59.6, '1:00'],
  [3723, '1:02:03'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [0, 0],
  [1, 0.1],
  [13_002_342, 12.4],
  [524_288_000, 500],
])('converts %d bytes to %d MB', (sizeBytes, expected) => {
  expect(convertToMegabytes(sizeBytes)).toBe(expected);
});
