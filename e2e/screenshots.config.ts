import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];

export default defineConfig({
  ...baseConfig,
  testDir: 'screenshots',
  testMatch: '*.screens.ts',
  timeout: 300_000,
  projects: [
    ...VIEWPORTS.map((viewport) => ({ name: String(viewport.width), use: { viewport } })),
    { name: 'large-text', metadata: { fontScale: 1.3 }, use: { viewport: VIEWPORTS[1] } },
  ],
});
