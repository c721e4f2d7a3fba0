import { expect, test } from '@playwright/test';

import { MARGARET_ID } from '@dev/seed/sample-loved-ones';

import { fillField, getControl, pressButton } from './helpers/controls';
import { addPhotos, createPhotoFile } from './helpers/photo-files';

const TOUCH_STEP_COUNT = 8;

/** Moves one finger per `[startX, endX]` pair horizontally across the middle of the screen. */
async function dragFingers(page, ...paths) {
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step += 1) {
    const touchPoints = paths.map(([startX, endX], id) => ({
      id,
      x: startX + ((endX - startX) * step) / TOUCH_STEP_COUNT,
      y: 400,
    }));
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function openSamplePhoto(page) {
  await page.goto(`/loved-one/${MARGARET_ID}?seed=sample`);
  await pressButton(page, /The blue cup/);
  const photo = getControl(page, 'img', /The blue cup/);
  await photo.waitFor();
  return photo;
}

test('an added photo is still there after a reload', async ({ page }) => {
  await page.goto('/memorial?seed=empty&billing=premium');
  await pressButton(page, 'Add someone');
  await fillField(page, 'Name', 'Dad');
  await pressButton(page, 'Make their page');
  await addPhotos(page, [await createPhotoFile(page)]);
  await expect(page.getByText('1 photo added')).toBeVisible();

  await page.reload();

  const image = getControl(page, 'button', /^Photo: /).locator('img');
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
});

test('a swipe shows the next photo', async ({ page }) => {
  await openSamplePhoto(page);

  await dragFingers(page, [340, 60]);

  await expect(page.getByText('2 of 3')).toBeVisible();
  await expect(getControl(page, 'img', /came up again/)).toBeInViewport({ ratio: 0.99 });
});

test('a pinch enlarges the photo, and a drag then pans it', async ({ page }) => {
  const photo = await openSamplePhoto(page);

  await dragFingers(page, [170, 40], [220, 350]);
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(700);

  const { x: initialX } = await photo.boundingBox();
  await dragFingers(page, [340, 60]);
  await expect.poll(async () => (await photo.boundingBox()).x).toBeLessThan(initialX - 100);
  await expect(page.getByText('1 of 3')).toBeVisible();
});

test('a page of 1,000 photos loads more as it scrolls and mounts few', async ({ page }) => {
  await page.goto(`/loved-one/${MARGARET_ID}?seed=sample&seedPhotoCount=1000`);
  await page.getByText('Her birthday voicemail').hover();

  // The first page of 60 items ends at about 6,000 pixels.
  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    const scrollTop = await page.evaluate(() =>
      Math.max(...Array.from(document.querySelectorAll('div'), (element) => element.scrollTop)),
    );
    expect(scrollTop).toBeGreaterThan(20_000);
  }).toPass({ intervals: [200] });

  const photos = getControl(page, 'button', /^Photo: /);
  await expect(photos).not.toHaveCount(0);
  expect(await photos.count()).toBeLessThan(40);
});
