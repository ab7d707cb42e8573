import { fetchMessage } from './api.js';
import { formatDuration } from './format.js';

// A portrait video is letterboxed in a frame of this ratio, so that it fits a phone's screen.
const MIN_ASPECT_RATIO = 4 / 5;

const template = document.getElementById('video-template');

export function createVideoPlayer(message) {
  const player = template.content.firstElementChild.cloneNode(true);
  const video = player.querySelector('video');
  const playButton = player.querySelector('.play');
  const label = player.querySelector('.video-label');
  const { url, posterUrl, width, height, durationSec } = message.video;
  let canRecover = true;

  player.style.aspectRatio = Math.max(width / height, MIN_ASPECT_RATIO);
  video.poster = posterUrl;
  video.src = url;
  label.textContent = formatDuration(durationSec);

  function setPlaying(isPlaying) {
    playButton.hidden = isPlaying;
    video.controls = isPlaying;
  }

  function startPlayback() {
    setPlaying(true);
    // A load failure also fires the error event, and a refused autoplay leaves the controls.
    video.play().catch(() => {});
  }

  function showError() {
    setPlaying(false);
    label.textContent = 'Couldn’t play. Tap to try again.';
  }

  async function resumeWithNewUrl() {
    const { currentTime } = video;
    try {
      video.src = (await fetchMessage(message.id)).video.url;
    } catch {
      showError();
      return;
    }
    video.currentTime = currentTime;
    startPlayback();
  }

  playButton.addEventListener('click', () => {
    if (video.error) resumeWithNewUrl();
    else startPlayback();
  });

  // The signed URL expires, so the first failure is retried with a new one.
  video.addEventListener('error', () => {
    if (canRecover) resumeWithNewUrl();
    else showError();
    canRecover = false;
  });

  video.addEventListener('play', () => {
    for (const other of document.querySelectorAll('video')) {
      if (other !== video) other.pause();
    }
  });

  return player;
}
