import { getControl, pressButton } from '../helpers/controls';
import { defineScreenState } from '../helpers/screen-state';

const SUPPORT_URL = '/support?seed=empty';

defineScreenState('support', SUPPORT_URL, (page) => page.getByText('Call 911').waitFor());

defineScreenState('support-regions', SUPPORT_URL, async (page) => {
  await pressButton(page, /Numbers for/);
  await getControl(page, 'radio', 'Australia').click();
  await pressButton(page, /Numbers for/);
});

defineScreenState('support-unlisted-region', SUPPORT_URL, async (page) => {
  await pressButton(page, /Numbers for/);
  await getControl(page, 'radio', 'Somewhere else').click();
});

defineScreenState('support-exercises', SUPPORT_URL, async (page) => {
  await pressButton(page, 'Start the guide');
  await pressButton(page, 'Next');
});

defineScreenState('today-support-link', '/?seed=empty', async (page) => {
  await getControl(page, 'radio', 'Very heavy').click();
  await page.getByText('Need to talk').waitFor();
});

defineScreenState('support-while-locked', '/settings?seed=empty', async (page) => {
  await getControl(page, 'switch', /Lock the journal/).click();
  await page.getByRole('switch', { name: /Lock the journal/, checked: true }).waitFor();
  await page.goto('/?unlock=cancel');
  await pressButton(page, 'Need to talk to someone now?');
  await page.getByText('Call 911').waitFor();
});
