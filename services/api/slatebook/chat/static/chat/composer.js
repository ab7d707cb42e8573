import { postReply, token } from './api.js';
import { hasUnsentReply, showReply } from './thread.js';

const DRAFT_KEY = `chat-draft:${token}`;

const form = document.getElementById('composer');
const input = document.getElementById('reply');
const sendButton = document.getElementById('send');

// Replies are posted one at a time, so they arrive in the order in which they were written.
let lastRequest = Promise.resolve();

function generateReplyKey() {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

function sendReply(reply) {
  showReply({ ...reply, status: 'sending' });
  lastRequest = lastRequest
    .then(() => postReply(reply))
    .then(showReply, (error) => {
      const status = error.status === 429 ? 'throttled' : 'failed';
      showReply({ ...reply, status }, () => sendReply(reply));
    });
}

function handleInput() {
  sendButton.disabled = input.value.trim() === '';
  input.style.height = 'auto';
  input.style.height = `${input.scrollHeight + input.offsetHeight - input.clientHeight}px`;
  sessionStorage.setItem(DRAFT_KEY, input.value);
}

function handleSubmit(event) {
  event.preventDefault();
  const body = input.value.trim();
  if (!body) return;
  sendReply({ body, replyKey: generateReplyKey(), createdAt: new Date().toISOString() });
  input.value = '';
  input.focus();
  handleInput();
}

/** Enter sends with a mouse and keyboard. On a touch screen it starts a new line. */
function handleKeyDown(event) {
  const isPlainEnter = event.key === 'Enter' && !event.shiftKey && !event.isComposing;
  if (isPlainEnter && matchMedia('(pointer: fine)').matches) handleSubmit(event);
}

export function setUpComposer() {
  form.addEventListener('submit', handleSubmit);
  input.addEventListener('input', handleInput);
  input.addEventListener('keydown', handleKeyDown);
  window.addEventListener('beforeunload', (event) => {
    if (hasUnsentReply()) event.preventDefault();
  });
  input.value ||= sessionStorage.getItem(DRAFT_KEY) ?? '';
  handleInput();
}
