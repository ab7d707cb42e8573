const TOAST_DURATION_MS = 4000;

const toast = document.getElementById('toast');
let hideTimer;

export function showToast(text) {
  toast.textContent = text;
  clearTimeout(hideTimer);
  hideTimer = setTimeout(() => toast.replaceChildren(), TOAST_DURATION_MS);
}
