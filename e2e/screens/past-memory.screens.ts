import { getControl, pressButton } from '../helpers/controls';
import { defineScreenState } from '../helpers/screen-state';

const MS_PER_DAY = 86_400_000;
const SEED_EPOCH_MS = Date.parse('2027-01-09T12:00:00');
const OPEN_LABEL = 'Open when you’re ready';

/** Turns the card on, then advances one day at a time until its title is `title`. */
async function showPastMemory(page, title) {
  await page.clock.setFixedTime(SEED_EPOCH_MS);
  await page.goto('/?seed=sample');
  await pressButton(page, 'Not this month');
  await pressButton(page, 'Settings');
  await getControl(page, 'switch', /Looking back/).click();
  await page.getByRole('switch', { name: /Looking back/, checked: true }).waitFor();
  for (let dayOffset = 1; !(await page.getByText(title).isVisible()); dayOffset += 1) {
    await page.clock.setFixedTime(SEED_EPOCH_MS + dayOffset * MS_PER_DAY);
    await page.goto('/');
    await page.getByText(OPEN_LABEL).waitFor();
  }
}

function scrollToCard(page) {
  return page.getByText('Looking back').evaluate((element) => element.scrollIntoView());
}

defineScreenState('past-memory-closed', 'about:blank', async (page) => {
  await showPastMemory(page, /^A (page|photo|memory|recording) /);
  await scrollToCard(page);
});

for (const [kind, title] of [
  ['entry', 'A page from your journal'],
  ['photo', 'A photo you kept'],
]) {
  defineScreenState(`past-memory-${kind}`, 'about:blank', async (page) => {
    await showPastMemory(page, title);
    await pressButton(page, OPEN_LABEL);
    await scrollToCard(page);
  });
}
