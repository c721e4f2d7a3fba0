import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { applyFontScale } from './font-scale';

const OUTPUT_DIRECTORY = 'build/screenshots';
const TRANSITION_TIMEOUT_MS = 450;

async function captureScreenshot(page, fileName) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png` });
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/**
 * Opens `url`, runs `reachState`, and captures the result in both themes and on a small phone with
 * 200% text. Fails on a serious accessibility violation. `reachState` waits for its last content.
 */
export function defineScreenState(name, url, reachState) {
  test(name, async ({ page }) => {
    const devTools = await page.context().newCDPSession(page);
    const setSafeAreaInsets = (insets) =>
      devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await setSafeAreaInsets({ top: 47, bottom: 34 });
    await page.goto(url);
    await reachState(page);

    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await captureScreenshot(page, `${name}.${colorScheme}`);
      expect.soft(await listSeriousViolations(page), `axe, ${colorScheme} theme`).toEqual([]);
    }

    await setSafeAreaInsets({ top: 20, bottom: 0 });
    await page.setViewportSize({ width: 320, height: 568 });
    await page.evaluate(applyFontScale, 2);
    await captureScreenshot(page, `${name}.large-text`);
  });
}
