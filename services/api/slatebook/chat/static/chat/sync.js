// Fetches messages: the latest ones whenever something changed, and earlier ones on request.
import { fetchMessages } from './api.js';
import { hasMessage, showEarlierMessages, showLatestMessages } from './thread.js';
import { showToast } from './toast.js';

const RETRY_DELAY_MS = 5000;

const offlineBanner = document.getElementById('offline');
const earlierButton = document.getElementById('earlier');

let hasHistory = false;
let earlierCursor = null;
let isRefreshing = false;
let isRefreshQueued = false;
let retryTimer;

function setEarlierCursor(cursor) {
  earlierCursor = cursor;
  // The button keeps its space, so the messages do not jump when the history ends.
  earlierButton.style.visibility = cursor === null ? 'hidden' : 'visible';
}

async function loadLatestMessages() {
  let page = await fetchMessages();
  const messages = [...page.results];
  // After a long disconnection, more than one page can be new.
  while (hasHistory && page.nextCursor && !hasMessage(page.results.at(-1))) {
    page = await fetchMessages(page.nextCursor);
    messages.push(...page.results);
  }
  if (!hasHistory) setEarlierCursor(page.nextCursor);
  hasHistory = messages.length > 0;
  showLatestMessages(messages.reverse());
}

export async function refreshMessages() {
  isRefreshQueued = isRefreshing;
  if (isRefreshing) return;
  isRefreshing = true;
  clearTimeout(retryTimer);
  try {
    await loadLatestMessages();
    offlineBanner.hidden = true;
  } catch (error) {
    if (error.status === 404) {
      // The link was revoked. The server's page says so, and the messages leave the screen.
      location.reload();
      return;
    }
    offlineBanner.hidden = false;
    retryTimer = setTimeout(refreshMessages, RETRY_DELAY_MS);
  }
  isRefreshing = false;
  if (isRefreshQueued) refreshMessages();
}

export async function loadEarlierMessages() {
  earlierButton.disabled = true;
  try {
    const page = await fetchMessages(earlierCursor);
    showEarlierMessages(page.results.reverse());
    setEarlierCursor(page.nextCursor);
  } catch {
    showToast('Earlier messages didn’t load. Please try again.');
  }
  earlierButton.disabled = false;
}
