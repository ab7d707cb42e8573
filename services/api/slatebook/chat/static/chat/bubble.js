import { formatTime } from './format.js';
import { createVideoPlayer } from './video.js';

// The group makes `split` keep each URL, at an odd index. Closing punctuation stays outside it.
const URL_PATTERN = /(https?:\/\/[^\s<>]*[^\s<>.,;:!?)'"’”])/;

const template = document.getElementById('message-template');

function createLink(url) {
  const properties = { href: url, textContent: url, target: '_blank', rel: 'noreferrer' };
  return Object.assign(document.createElement('a'), properties);
}

function describeMessage({ status, senderName, replyKey, createdAt }) {
  if (status === 'sending') return 'Sending…';
  if (status === 'failed') return 'Not sent';
  if (status === 'throttled') return 'Not sent. Wait a minute';
  const time = formatTime(new Date(createdAt));
  return (replyKey ? [time, 'Sent'] : [senderName, time]).filter(Boolean).join(' · ');
}

export function createBubble(message) {
  const element = template.content.firstElementChild.cloneNode(true);
  element.classList.toggle('is-own', Boolean(message.replyKey));
  const parts = message.body.split(URL_PATTERN);
  const body = element.querySelector('.body');
  body.append(...parts.map((part, index) => (index % 2 ? createLink(part) : part)));
  if (message.video) {
    element.classList.add('has-video');
    body.before(createVideoPlayer(message));
  }
  return element;
}

/** Shows the state of `message`. With `onRetry`, it shows as failed and offers Retry. */
export function updateBubble(element, message, onRetry) {
  element.classList.toggle('has-failed', Boolean(onRetry));
  element.querySelector('.meta span').textContent = describeMessage(message);
  const retryButton = element.querySelector('.retry');
  retryButton.hidden = !onRetry;
  retryButton.onclick = onRetry ?? null;
}
