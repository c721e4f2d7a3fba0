import { expect, test } from '@playwright/test';

test('the list does not move when the last tagged entry is unchecked', async ({ page }) => {
  // At this height the list renders every entry, and no click scrolls it.
  await page.setViewportSize({ width: 390, height: 2_400 });
  await page.goto('/summary?seed=sample&billing=premium');
  const checkboxes = page.getByRole('checkbox');
  await expect(checkboxes).toHaveCount(7);
  const expectedBounds = await checkboxes.first().boundingBox();

  for (const checkbox of await checkboxes.all()) await checkbox.uncheck();

  await expect(page.getByText('Left out, like the tagged entries')).toBeVisible();
  expect(await checkboxes.first().boundingBox()).toEqual(expectedBounds);
});
