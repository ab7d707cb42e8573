// Keeps the bubbles in order and the scroll position steady. A bubble is never rebuilt or moved
// without need, which would stop its video.
import { createBubble, updateBubble } from './bubble.js';
import { formatDay } from './format.js';
import { trackMessage } from './receipts.js';

const BOTTOM_THRESHOLD_PX = 48;

const scroller = document.getElementById('thread');
const list = document.getElementById('messages');
const jumpButton = document.getElementById('jump');

// By reply key for the contact's own messages, so a saved reply replaces its pending bubble.
const entries = new Map();
let isFollowingLatest = true;
let previousScrollTop = 0;

function getKey(message) {
  return message.replyKey ?? message.id;
}

function compareEntries({ message: first }, { message: second }) {
  // A reply without an ID has not reached the server, and stays at the bottom.
  if (!first.id !== !second.id) return first.id ? -1 : 1;
  return Date.parse(first.createdAt) - Date.parse(second.createdAt);
}

function storeMessage(message, onRetry) {
  const previous = entries.get(getKey(message));
  if (previous?.message.id) return;
  const element = previous?.element ?? createBubble(message);
  entries.set(getKey(message), { message, element });
  updateBubble(element, message, onRetry);
  if (!message.replyKey) trackMessage(message, element.querySelector('.bubble'));
}

function arrangeBubbles() {
  let previousDay = '';
  [...entries.values()].sort(compareEntries).forEach(({ message, element }, index) => {
    if (list.children[index] !== element) list.insertBefore(element, list.children[index] ?? null);
    const heading = element.querySelector('.day');
    const day = formatDay(new Date(message.createdAt));
    if (heading.textContent !== day) heading.textContent = day;
    heading.hidden = day === previousDay;
    previousDay = day;
  });
  document.getElementById('skeleton').hidden = true;
  document.getElementById('empty').hidden = entries.size > 0;
}

function scrollToLatest() {
  isFollowingLatest = true;
  jumpButton.hidden = true;
  scroller.scrollTop = scroller.scrollHeight;
}

export function hasMessage(message) {
  return Boolean(entries.get(getKey(message))?.message.id);
}

export function hasUnsentReply() {
  return [...entries.values()].some(({ message }) => !message.id);
}

export function showLatestMessages(messages) {
  const hasNewMessage = messages.some((message) => !entries.has(getKey(message)));
  messages.forEach((message) => storeMessage(message));
  arrangeBubbles();
  if (isFollowingLatest) scrollToLatest();
  else if (hasNewMessage) jumpButton.hidden = false;
}

export function showEarlierMessages(messages) {
  const anchor = list.querySelector('.bubble');
  const anchorTop = anchor.getBoundingClientRect().top;
  isFollowingLatest = false;
  messages.forEach((message) => storeMessage(message));
  arrangeBubbles();
  scroller.scrollTop += anchor.getBoundingClientRect().top - anchorTop;
}

export function showReply(reply, onRetry) {
  storeMessage(reply, onRetry);
  arrangeBubbles();
  scrollToLatest();
}

scroller.addEventListener('scroll', () => {
  const { scrollTop, scrollHeight, clientHeight } = scroller;
  if (scrollHeight - scrollTop - clientHeight < BOTTOM_THRESHOLD_PX) {
    isFollowingLatest = true;
    jumpButton.hidden = true;
  } else if (scrollTop < previousScrollTop) {
    isFollowingLatest = false;
  }
  previousScrollTop = scrollTop;
});
jumpButton.addEventListener('click', scrollToLatest);

// The keyboard, a growing composer and a late font all change what fits.
const resizeObserver = new ResizeObserver(() => isFollowingLatest && scrollToLatest());
resizeObserver.observe(scroller);
resizeObserver.observe(list);
