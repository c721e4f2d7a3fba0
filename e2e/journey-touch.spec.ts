import { expect, test } from '@playwright/test';

const DRAG_STEP_COUNT = 10;

test.use({ hasTouch: true });

/** Drags one finger from the center of the mood plot. */
async function dragPlot(page, { deltaX = 0, deltaY = 0 }) {
  const { x, y, width, height } = await page.locator('canvas').boundingBox();
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const progress = step / DRAG_STEP_COUNT;
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 + deltaX * progress, y: y + height / 2 + deltaY * progress },
      ],
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(({ page }) => page.goto('/journey?seed=sample'));

test('a horizontal drag on the mood chart selects the nearest day', async ({ page }) => {
  await dragPlot(page, { deltaX: 140 });

  await expect(page.getByRole('button', { name: /Two taps/ })).toBeVisible();
});

test('a vertical drag on the mood chart scrolls and selects nothing', async ({ page }) => {
  await dragPlot(page, { deltaY: -150 });

  await expect(page.getByRole('radio', { name: '30 days' })).not.toBeInViewport();
  await expect(page.getByText('Touch a point to see that day')).toBeVisible();
});
