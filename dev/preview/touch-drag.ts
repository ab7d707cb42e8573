/**
 * On a phone, an active gesture takes the touch from the scroll views under it. A browser scrolls
 * and cancels the pointer unless `touchmove` is prevented.
 */
function preventScrollDuringDrag(event: Event): void {
  if (event.cancelable && document.querySelector('[data-testid="dragged-card"]'))
    event.preventDefault();
}

// Touch events keep their first target, and stop bubbling once a virtualised list removes it.
document.addEventListener(
  'touchstart',
  ({ target }) =>
    target?.addEventListener('touchmove', preventScrollDuringDrag, { passive: false }),
  { capture: true, passive: false },
);
