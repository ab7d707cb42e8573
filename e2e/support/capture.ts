import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { getFontScale, scaleTexts } from './font-scale';

const ANIMATION_SETTLE_MS = 500;
// React Navigation marks an inactive tab or card `aria-hidden`, but leaves it in the tab order.
const DISABLED_AXE_RULES = ['aria-hidden-focus'];

/** Writes screenshots/<project>/<name>.png. At 390 and 1180 wide it also runs axe. */
export async function captureScreen(
  page: Page,
  name: string,
  { isLoading = false } = {},
): Promise<void> {
  const projectName = test.info().project.name;
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  if (!isLoading) await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  if (getFontScale() !== 1) {
    await page.evaluate(scaleTexts, getFontScale());
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
  }
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', projectName, `${name}.png`),
  });
  if (!['390', '1180'].includes(projectName)) return;

  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .disableRules(DISABLED_AXE_RULES)
    .analyze();
  const problems = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`);
  expect.soft(problems, `accessibility of ${name}`).toEqual([]);
}
