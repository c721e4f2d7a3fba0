import { getControl, pressButton } from '../helpers/controls';
import { defineScreenState } from '../helpers/screen-state';

defineScreenState('prompt-menu', '/?seed=empty', (page) => pressButton(page, 'Prompt options'));

defineScreenState('prompt-filter', '/prompts?seed=empty', (page) =>
  getControl(page, 'switch', /You were close/).click(),
);

defineScreenState('prompt-filter-hidden', '/?seed=empty', async (page) => {
  await pressButton(page, 'Prompt options');
  await pressButton(page, /Hide this prompt/);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Prompts that fit');
  for (const themeName of [/Living with/, /Celebrating/, /Room for/, /Small moments/]) {
    await getControl(page, 'switch', themeName).click();
  }
  await pressButton(page, '1 hidden prompt');
  await page.getByText('Show all of these again').scrollIntoViewIfNeeded();
});
