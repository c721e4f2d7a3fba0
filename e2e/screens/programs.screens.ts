import { expect } from '@playwright/test';

import { fillField, getControl, pressButton } from '../helpers/controls';
import { defineScreenState } from '../helpers/screen-state';

const PROGRAM_URL = '/programs/left-unsaid?seed=empty&billing=premium';
const MS_PER_DAY = 86_400_000;

function waitForButton(page, name) {
  return getControl(page, 'button', name).waitFor();
}

/** Moves the clock `dayCount` days past the real date and returns the app to the foreground. */
async function setDayOffset(page, dayCount) {
  await page.clock.setSystemTime(Date.now() + dayCount * MS_PER_DAY);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Starts the open program and answers `dayCount` days on consecutive dates. */
async function writeDays(page, dayCount) {
  await pressButton(page, 'Start');
  for (let day = 1; day <= dayCount; day += 1) {
    await setDayOffset(page, day - 1);
    await pressButton(page, `Write day ${day}`);
    await fillField(page, 'Entry text', 'It rained, and the neighbors got a new dog.');
    await pressButton(page, 'Save');
    await waitForButton(page, new RegExp(`Day ${day}, written`));
  }
  // A replaced toast stays in the page while it fades, so the text can match more than once.
  await expect(page.getByText('Entry saved')).toHaveCount(0);
}

defineScreenState('programs-free', '/programs?seed=empty', (page) =>
  waitForButton(page, /The first days/),
);

defineScreenState('programs-started', '/programs?seed=empty&billing=premium', async (page) => {
  await pressButton(page, /A hard date ahead/);
  await pressButton(page, 'Start');
  await waitForButton(page, 'Write day 1');
  await pressButton(page, 'Back');
  await pressButton(page, /An animal companion/);
  await pressButton(page, 'Start');
  await pressButton(page, 'Pause it and switch');
  await pressButton(page, 'Back');
  await page.getByText('Paused at day 1').waitFor();
  await page.getByText('One prompt a day').scrollIntoViewIfNeeded();
});

defineScreenState('program-new', '/programs/barely-begun?seed=empty&billing=premium', (page) =>
  waitForButton(page, 'Start'),
);

defineScreenState('program-locked', '/programs/complicated-relationship?seed=empty', (page) =>
  waitForButton(page, 'Start with Premium'),
);

defineScreenState('program-active', PROGRAM_URL, async (page) => {
  await writeDays(page, 2);
  await setDayOffset(page, 2);
  await waitForButton(page, 'Write day 3');
});

defineScreenState('program-written', PROGRAM_URL, (page) => writeDays(page, 1));

defineScreenState('program-paused', PROGRAM_URL, async (page) => {
  await writeDays(page, 1);
  await pressButton(page, 'Pause this program');
  await waitForButton(page, 'Resume at day 2');
});

defineScreenState('program-finished', PROGRAM_URL, (page) => writeDays(page, 7));

defineScreenState('program-lapsed', PROGRAM_URL, async (page) => {
  await writeDays(page, 1);
  await page.goto('/programs/left-unsaid?billing=lapsed');
  await waitForButton(page, 'Continue with Premium');
});

defineScreenState('program-editor', PROGRAM_URL, async (page) => {
  await pressButton(page, 'Start');
  await pressButton(page, 'Write day 1');
  await waitForButton(page, 'Save');
});

defineScreenState('program-today', PROGRAM_URL, async (page) => {
  await pressButton(page, 'Start');
  await waitForButton(page, 'Write day 1');
  await pressButton(page, 'Back');
  await waitForButton(page, 'See program');
});
