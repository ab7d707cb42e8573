import type { Locator } from '@playwright/test';

/** Scrolls `locator` to the `block` position of its scroll view, even if it is already visible. */
export function scrollTo(locator: Locator, block: ScrollLogicalPosition = 'start'): Promise<void> {
  return locator.evaluate((element, block) => element.scrollIntoView({ block }), block);
}
