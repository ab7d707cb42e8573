const REQUEST_TIMEOUT_MS = 15_000;

export const token = document.getElementById('chat').dataset.token;

export class HttpError extends Error {
  constructor(status) {
    super(`The request failed with status ${status}.`);
    this.status = status;
  }
}

async function sendRequest(method, path, body) {
  const response = await fetch(`/chat/${token}/${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new HttpError(response.status);
  return response.status === 204 ? null : response.json();
}

/** Resolves to `{results, nextCursor}`, newest first. */
export function fetchMessages(cursor = '') {
  return sendRequest('GET', `messages?${new URLSearchParams({ cursor })}`);
}

export function fetchMessage(id) {
  return sendRequest('GET', `messages/${id}`);
}

export function postReply({ body, replyKey }) {
  return sendRequest('POST', 'messages', { body, idempotencyKey: replyKey });
}

export function postReceipts(status, messageIds) {
  return sendRequest('POST', 'receipts', { status, messageIds });
}

export function saveMuted(isMuted) {
  return sendRequest('PUT', 'notices', { isMuted });
}
