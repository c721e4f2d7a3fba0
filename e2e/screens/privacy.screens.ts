import { fillField, getControl, pressButton } from '../helpers/controls';
import { defineScreenState } from '../helpers/screen-state';

async function enableLock(page) {
  await getControl(page, 'switch', 'Lock the journal').click();
  await getControl(page, 'button', 'Lock now').waitFor();
}

async function enableReminder(page) {
  await getControl(page, 'switch', 'Daily reminder').click();
  await page.getByText('Reminder time').waitFor();
}

defineScreenState('onboarding-welcome', '/?seed=none', (page) =>
  getControl(page, 'button', 'Begin').waitFor(),
);

defineScreenState('onboarding-loved-one', '/?seed=none', async (page) => {
  await pressButton(page, 'Begin');
  await fillField(page, 'Name', 'Margaret Ellis');
});

defineScreenState('onboarding-lock', '/?seed=none', async (page) => {
  await pressButton(page, 'Begin');
  await pressButton(page, 'Skip for now');
  await getControl(page, 'button', 'Turn on the lock').waitFor();
});

for (const unlockMode of ['cancel', 'lockout', 'no-passcode']) {
  defineScreenState(`lock-${unlockMode}`, '/settings?seed=empty', async (page) => {
    await enableLock(page);
    await page.goto(`/?unlock=${unlockMode}`);
    await getControl(page, 'button', /Try again|Open my journal/).waitFor();
  });
}

defineScreenState('settings-top', '/settings?seed=empty', async (page) => {
  await enableLock(page);
  await enableReminder(page);
});

defineScreenState('settings-bottom', '/settings?seed=empty', (page) =>
  page.getByText('Version').scrollIntoViewIfNeeded(),
);

defineScreenState('reminder-denied', '/settings?seed=empty&notifications=denied', async (page) => {
  await getControl(page, 'switch', 'Daily reminder').click();
  await page.getByRole('dialog').waitFor();
});

defineScreenState('reminder-blocked', '/settings?seed=empty', async (page) => {
  await enableReminder(page);
  await page.goto('/settings?notifications=denied');
  await page.getByText('Allow notifications').waitFor();
});

defineScreenState('erase-confirmation', '/settings?seed=empty', async (page) => {
  await pressButton(page, 'Erase all data');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
});

defineScreenState('erase-incomplete', '/erase?seed=empty', async (page) => {
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await page.evaluate(() => {
    Storage.prototype.removeItem = () => {
      throw new Error('I/O error');
    };
  });
  await pressButton(page, 'Erase everything');
  await page.getByText('Erasing didn’t finish').waitFor();
});

defineScreenState('settings-reset', '/?seed=empty', async (page) => {
  await getControl(page, 'button', 'Write').waitFor();
  await page.addInitScript(() => localStorage.setItem('settings', '{'));
  await page.reload();
  await page.getByText('Your settings were reset').waitFor();
});

defineScreenState(
  'lock-needs-passcode',
  '/settings?seed=empty&unlock=no-passcode',
  async (page) => {
    await getControl(page, 'switch', 'Lock the journal').click();
    await page.getByRole('dialog').waitFor();
  },
);

defineScreenState('privacy-overlay', '/settings?seed=empty', async (page) => {
  await enableLock(page);
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
});
