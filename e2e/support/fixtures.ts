import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { DEMO_ACCOUNTS } from '../../dev/demo/accounts';
import { createOwner, signIn, type Account } from './accounts';

const IGNORED_CONSOLE_MESSAGES = [
  // Chromium logs every refused request, which tests cause on purpose.
  /Failed to load resource|WebSocket connection to|WebSocket is closed before/,
  // react-native-web has no native animation driver. Sheets ask for it, as they should on a phone.
  /`useNativeDriver` is not supported/,
];

interface Fixtures {
  /** The owner of a new, empty workspace. */
  owner: Account;
  /** The owner of the demo workspace. It is shared, so tests must not change it. */
  demoOwner: Account;
  /** Opens a page that shares no storage with the others. */
  openDevice(): Promise<Page>;
  consoleProblems: string[];
}

function collectConsoleProblems(context: BrowserContext, problems: string[]): void {
  context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
  context.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    const isIgnored = IGNORED_CONSOLE_MESSAGES.some((pattern) => pattern.test(message.text()));
    if (isProblem && !isIgnored) problems.push(message.text());
  });
}

/** Every test also fails on an error or a warning in the browser console. */
export const test = baseTest.extend<Fixtures>({
  consoleProblems: [
    async ({ context }, provide) => {
      const problems: string[] = [];
      collectConsoleProblems(context, problems);
      await provide(problems);
      expect([...new Set(problems)]).toEqual([]);
    },
    { auto: true },
  ],
  owner: async ({}, provide) => provide(await createOwner()),
  demoOwner: async ({}, provide) => provide(await signIn(DEMO_ACCOUNTS.owner.email)),
  openDevice: async ({ browser, consoleProblems }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      collectConsoleProblems(context, consoleProblems);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
