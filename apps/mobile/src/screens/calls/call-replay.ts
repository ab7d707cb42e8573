import { postCall } from '../../api/activities-api';
import { ApiError } from '../../api/api-error';
import {
  getCallQueueKey,
  removeCall,
  saveCall,
  useCallQueueStore,
  type CallQueue,
  type QueuedCall,
  type RefusalReason,
} from '../../stores/call-queue-store';
import { selectMembership, useSessionStore } from '../../stores/session-store';

const TRANSIENT_STATUSES = [401, 408, 429];
const inFlightKeys = new Set<string>();

/** Returns undefined for a failure that a later attempt may not have. */
function getRefusalReason(error: unknown): RefusalReason | undefined {
  if (!(error instanceof ApiError) || TRANSIENT_STATUSES.includes(error.status)) return undefined;
  if (error.status < 400 || error.status >= 500) return undefined;
  if (error.status === 403) return 'denied';
  if (error.status === 404) return 'deleted';
  return error.fields.workflowId ? 'workflow' : 'invalid';
}

async function sendCall(queue: CallQueue, call: QueuedCall): Promise<boolean> {
  try {
    await postCall(call.contactId, call.request);
  } catch (error) {
    const refusalReason = getRefusalReason(error);
    if (refusalReason) await saveCall(queue, { ...call, refusalReason });
    return false;
  }
  await removeCall(queue, call);
  return true;
}

/**
 * Sends the pending calls of `queue` if it belongs to the current session, and returns those that
 * the server logged. After a lost response, `idempotencyKey` prevents a second activity.
 */
export async function replayCalls(queue: CallQueue): Promise<QueuedCall[]> {
  const membership = selectMembership(useSessionStore.getState());
  if (!membership || getCallQueueKey(membership) !== queue.key) return [];

  const pendingCalls = (useCallQueueStore.getState()[queue.key] ?? []).filter(
    (call) => !call.refusalReason && !inFlightKeys.has(call.request.idempotencyKey),
  );
  const results = await Promise.all(
    pendingCalls.map((call) => {
      const { idempotencyKey } = call.request;
      inFlightKeys.add(idempotencyKey);
      return sendCall(queue, call).finally(() => inFlightKeys.delete(idempotencyKey));
    }),
  );
  return pendingCalls.filter((_call, index) => results[index]);
}
