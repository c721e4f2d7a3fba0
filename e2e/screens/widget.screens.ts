import { getControl, pressButton } from '../helpers/controls';
import { defineScreenState } from '../helpers/screen-state';

defineScreenState('widget-preview', '/settings?seed=empty', (page) =>
  getControl(page, 'img', /Widget preview: .+/).scrollIntoViewIfNeeded(),
);

defineScreenState('widget-instructions', '/settings?seed=empty', async (page) => {
  await pressButton(page, 'How to add the widget');
  await page.getByRole('dialog').waitFor();
});
