import type { Page, Route } from '@playwright/test';

/** Delays the matching requests until the returned function is called, then runs `handleRoute`. */
export async function holdRequests(
  page: Page,
  url: Parameters<Page['route']>[0],
  handleRoute = (route: Route) => route.continue(),
): Promise<() => void> {
  let releaseRequests!: () => void;
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(url, (route) => released.then(() => handleRoute(route)));
  return releaseRequests;
}
