import type { CallRequest, Membership } from '@slatebook/contracts';
import { create } from 'zustand';

import type { KeyValueStorage } from '../services/storage';
import { readJson, writeJson } from './store-persistence';

export const MAX_QUEUED_CALL_COUNT = 100;

export type RefusalReason = 'workflow' | 'deleted' | 'denied' | 'invalid';

export interface QueuedCall {
  contactId: string;
  contactName: string;
  workflowName: string;
  request: Required<CallRequest>;
  /** Set when the server refused the call. It is not sent again until the member retries. */
  refusalReason?: RefusalReason;
}

/** The calls of one user in one workspace. They outlive a sign-out and a permission change. */
export interface CallQueue {
  storage: KeyValueStorage;
  key: string;
}

/** The loaded queues, by `CallQueue.key`. */
export const useCallQueueStore = create<Record<string, QueuedCall[]>>(() => ({}));

let lastUpdate: Promise<unknown> = Promise.resolve();

export function getCallQueueKey({ userId, workspaceId }: Membership): string {
  return `call-queue:${userId}:${workspaceId}`;
}

/** Runs one read-modify-write at a time. The store changes only after the write has succeeded. */
function updateCalls(
  { storage, key }: CallQueue,
  transformCalls: (calls: QueuedCall[]) => QueuedCall[],
): Promise<void> {
  const update = lastUpdate.then(async () => {
    const storedCalls = (await readJson<QueuedCall[]>(storage, key)) ?? [];
    const calls = transformCalls(storedCalls);
    if (calls !== storedCalls) await writeJson(storage, key, calls.length > 0 ? calls : null);
    useCallQueueStore.setState({ [key]: calls });
  });
  lastUpdate = update.catch(() => undefined);
  return update;
}

function omitCall(calls: QueuedCall[], { request }: QueuedCall): QueuedCall[] {
  return calls.filter((other) => other.request.idempotencyKey !== request.idempotencyKey);
}

export function loadCalls(queue: CallQueue): Promise<void> {
  return updateCalls(queue, (calls) => calls);
}

/** Adds `call`, or replaces the one with the same `idempotencyKey`. */
export function saveCall(queue: CallQueue, call: QueuedCall): Promise<void> {
  return updateCalls(queue, (calls) => [call, ...omitCall(calls, call)]);
}

export function removeCall(queue: CallQueue, call: QueuedCall): Promise<void> {
  return updateCalls(queue, (calls) => omitCall(calls, call));
}

export function removeAllCalls(queue: CallQueue): Promise<void> {
  return updateCalls(queue, () => []);
}
