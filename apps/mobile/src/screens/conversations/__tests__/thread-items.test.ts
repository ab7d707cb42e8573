import fc from 'fast-check';

import { getDateKey } from '../../../utils/dates';
import { buildThreadItems } from '../thread-items';
import { buildMessage } from './conversation-fixtures';

const OPTIONS = { timezone: 'America/New_York', hasOlderPages: false };
const outboxMessage = { request: { idempotencyKey: 'key-1' }, createdAt: '2027-01-04T10:00:00Z' };

function listTypes(messages, outbox, options = OPTIONS) {
  return buildThreadItems(messages, outbox, options).map((item) => item.type);
}

test('puts every entry under one separator for its date in the timezone', () => {
  const hourOffsets = fc.array(fc.integer({ min: 0, max: 120 }), { maxLength: 20 });
  fc.assert(
    fc.property(hourOffsets, (offsets) => {
      const messages = offsets
        .sort((a, b) => b - a)
        .map((hour, index) =>
          buildMessage({ id: `m${index}`, createdAt: new Date(Date.UTC(2027, 2, 12, hour)) }),
        );
      const dates = [];
      for (const item of buildThreadItems(messages, [], OPTIONS).reverse()) {
        if (item.type === 'date') dates.push(item.date);
        else expect(getDateKey(item.message.createdAt, OPTIONS.timezone)).toBe(dates.at(-1));
      }
      expect(new Set(dates).size).toBe(dates.length);
    }),
    { seed: 4, numRuns: 50 },
  );
});

test('omits the oldest separator while older pages remain', () => {
  expect(listTypes([buildMessage()], [], { ...OPTIONS, hasOlderPages: true })).toEqual(['stored']);
});

test('shows a message once when both the outbox and the server have it', () => {
  const stored = buildMessage({ idempotencyKey: 'key-1' });
  expect(listTypes([stored], [outboxMessage])).toEqual(['stored', 'date']);
});

test('does not match an inbound message by key', () => {
  const inbound = buildMessage({ direction: 'in', idempotencyKey: 'key-1' });
  expect(listTypes([inbound], [outboxMessage])).toEqual(['outbox', 'stored', 'date']);
});
