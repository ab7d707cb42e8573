import { saveMuted } from './api.js';
import { showToast } from './toast.js';

async function toggleMuted({ currentTarget: button }) {
  const isMuted = button.getAttribute('aria-pressed') !== 'true';
  try {
    await saveMuted(isMuted);
  } catch {
    showToast('That wasn’t saved. Please try again.');
    return;
  }
  button.setAttribute('aria-pressed', isMuted);
  showToast(
    `You ${isMuted ? 'won’t' : 'will'} get ${button.dataset.noticeName} about new messages.`,
  );
}

export function setUpMuteButton() {
  document.getElementById('mute')?.addEventListener('click', toggleMuted);
}
