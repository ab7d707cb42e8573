import { QueryObserver } from '@tanstack/react-query';

import { createTestServer, WORKSPACE_ID } from '../../__tests__/support/test-server';
import { emitServerEvent, getTestSocket } from '../../__tests__/support/test-socket';
import { createQueryClient } from '../query-client';
import { connectRealtime } from '../realtime';

let client;
let fetchProjects;
let disconnect;

beforeEach(() => {
  createTestServer();
  client = createQueryClient();
  fetchProjects = jest.fn(async () => []);
  const options = {
    queryKey: ['projects'],
    queryFn: fetchProjects,
    initialData: [],
    meta: { refetchOn: ['project:changed'] },
  };
  new QueryObserver(client, options).subscribe(() => {});
  disconnect = connectRealtime(client, WORKSPACE_ID);
});

afterEach(() => disconnect());

test('an event refetches the queries that name it', async () => {
  emitServerEvent('project:changed');
  await jest.advanceTimersByTimeAsync(50);
  expect(fetchProjects).toHaveBeenCalledTimes(1);
});

test('an event refetches no other query', async () => {
  emitServerEvent('message:new');
  await jest.advanceTimersByTimeAsync(1000);
  expect(fetchProjects).not.toHaveBeenCalled();
});

test('100 events in one second cause five refetches', async () => {
  for (let index = 0; index < 100; index++) {
    emitServerEvent('project:changed');
    await jest.advanceTimersByTimeAsync(10);
  }
  await jest.advanceTimersByTimeAsync(1000);
  expect(fetchProjects).toHaveBeenCalledTimes(5);
});

test('a reconnect refetches the active queries', async () => {
  getTestSocket().handlers.connect();
  await jest.advanceTimersByTimeAsync(0);
  expect(fetchProjects).toHaveBeenCalledTimes(1);
});

test('reconnects after the server closes the socket', async () => {
  const socket = Object.assign(getTestSocket(), { active: false });
  socket.handlers.disconnect();
  await jest.advanceTimersByTimeAsync(0);
  expect(socket.connect).toHaveBeenCalled();
});

test('an event during a first fetch refetches after it', async () => {
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100, [])));
  new QueryObserver(client, {
    queryKey: ['messages'],
    queryFn,
    meta: { refetchOn: ['message:new'] },
  }).subscribe(() => {});
  emitServerEvent('message:new');
  await jest.advanceTimersByTimeAsync(1000);
  expect(queryFn).toHaveBeenCalledTimes(2);
});
