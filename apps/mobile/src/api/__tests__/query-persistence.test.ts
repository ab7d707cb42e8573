import { dehydrate, QueryClient } from '@tanstack/react-query';

import { buildMembership } from '../../__tests__/support/test-server';
import { getCacheScope, MAX_CACHE_LENGTH, serializeCache } from '../query-persistence';

function getPersistedData(valuesOldestFirst) {
  const client = new QueryClient();
  valuesOldestFirst.forEach((value, index) =>
    client.setQueryData([index], value, { updatedAt: index + 1 }),
  );
  const { clientState } = JSON.parse(
    serializeCache({ buster: '', timestamp: 0, clientState: dehydrate(client) }),
  );
  return clientState.queries.map((query) => query.state.data);
}

test('drops the oldest queries past the size limit', () => {
  const values = ['a', 'b', 'c'].map((letter) => letter.repeat(MAX_CACHE_LENGTH * 0.4));
  expect(getPersistedData(values).map((text) => text[0])).toEqual(['c', 'b']);
});

test('an oversized query does not evict older ones', () => {
  expect(getPersistedData(['small', 'x'.repeat(MAX_CACHE_LENGTH)])).toEqual(['small']);
});

test('keeps only the first page of a list', () => {
  expect(getPersistedData([{ pages: [1, 2], pageParams: ['', 'next'] }])).toEqual([
    { pages: [1], pageParams: [''] },
  ]);
});

test('a permission change changes the cache scope', () => {
  const getScope = (permissions) => getCacheScope(buildMembership({ role: 'member', permissions }));
  expect(getScope(['contacts.all'])).not.toBe(getScope(['contacts.assigned']));
});
