import fc from 'fast-check';

import { splitLinks } from '../message-links';

test.each([
  ['See https://example.com/cut?v=2.', ['https://example.com/cut?v=2']],
  ['(http://a.example) or https://b.example', ['http://a.example', 'https://b.example']],
  ['tel:123 or slatebook://contacts', []],
])('finds the links in %s', (text, expected) => {
  const links = splitLinks(text).filter((run) => run.isLink);
  expect(links.map((run) => run.text)).toEqual(expected);
});

test('the runs concatenate to the original text', () => {
  const parts = fc.array(fc.oneof(fc.string(), fc.webUrl()));
  fc.assert(
    fc.property(parts, (words) => {
      const runs = splitLinks(words.join(' '));
      expect(runs.map((run) => run.text).join('')).toBe(words.join(' '));
    }),
    { seed: 4, numRuns: 50 },
  );
});
