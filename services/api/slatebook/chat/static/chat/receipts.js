// Reports a message as delivered once the page has it, and as read once it has been on screen.
import { postReceipts } from './api.js';

const MAX_BATCH_SIZE = 100;
const RETRY_DELAY_MS = 5000;
// An element must reach this far into the thread: its edge alone is not readable.
const VISIBLE_AREA_MARGIN = '-24px 0px';

const pendingIds = { delivered: new Set(), read: new Set() };
const visibleElements = new Set();
let isSending = false;

const observer = new IntersectionObserver(handleIntersections, {
  root: document.getElementById('thread'),
  rootMargin: VISIBLE_AREA_MARGIN,
});
document.addEventListener('visibilitychange', reportVisibleMessages);

function handleIntersections(entries) {
  for (const { target, isIntersecting } of entries) {
    if (isIntersecting) visibleElements.add(target);
    else visibleElements.delete(target);
  }
  reportVisibleMessages();
}

function reportVisibleMessages() {
  if (document.hidden) return;
  for (const element of visibleElements) {
    pendingIds.read.add(element.dataset.messageId);
    observer.unobserve(element);
  }
  visibleElements.clear();
  sendPendingReceipts();
}

async function sendPendingReceipts() {
  const status = ['delivered', 'read'].find((name) => pendingIds[name].size > 0);
  if (isSending || !status) return;
  isSending = true;
  const ids = [...pendingIds[status]].slice(0, MAX_BATCH_SIZE);
  try {
    await postReceipts(status, ids);
    ids.forEach((id) => pendingIds[status].delete(id));
  } catch {
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  }
  isSending = false;
  sendPendingReceipts();
}

/** Tracks a message from the business, shown in `element`. */
export function trackMessage(message, element) {
  if (message.status === 'read') return;
  element.dataset.messageId = message.id;
  observer.observe(element);
  if (message.status === 'sent') {
    pendingIds.delivered.add(message.id);
    queueMicrotask(sendPendingReceipts);
  }
}
