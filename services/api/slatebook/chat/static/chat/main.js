import { token } from './api.js';
import { setUpComposer } from './composer.js';
import { setUpMuteButton } from './mute.js';
import { subscribeToChanges } from './socket.js';
import { loadEarlierMessages, refreshMessages } from './sync.js';

// Catches a lost event, and tells the server that the contact is here and needs no notice yet.
const POLL_INTERVAL_MS = 60_000;

function refreshIfVisible() {
  if (!document.hidden) refreshMessages();
}

/** Mobile browsers lay the keyboard over the page, so the page follows the visible area. */
function fitVisualViewport() {
  if (visualViewport.scale !== 1) return;
  const { style } = document.documentElement;
  style.setProperty('--viewport-height', `${visualViewport.height}px`);
  style.setProperty('--viewport-top', `${visualViewport.offsetTop}px`);
}

refreshMessages();
subscribeToChanges(token, refreshMessages);
setInterval(refreshIfVisible, POLL_INTERVAL_MS);
document.addEventListener('visibilitychange', refreshIfVisible);
window.addEventListener('online', refreshMessages);
document.getElementById('earlier').addEventListener('click', loadEarlierMessages);
visualViewport.addEventListener('resize', fitVisualViewport);
visualViewport.addEventListener('scroll', fitVisualViewport);
setUpMuteButton();
setUpComposer();
