import {
  chooseBackupFile,
  fillPassword,
  saveArchive,
  submitNewPassword,
  submitPassword,
} from '../helpers/backup';
import { getControl, pressButton } from '../helpers/controls';
import { defineScreenState } from '../helpers/screen-state';

const CREATE_URL = '/backup/create?seed=sample';

function waitForText(text) {
  return (page) => page.getByText(text).waitFor();
}

/** Backs up the sample journal, opens `restoreUrl` and picks that backup there. */
async function chooseSampleBackup(page, restoreUrl) {
  await submitNewPassword(page);
  const file = await saveArchive(page);
  await page.goto(restoreUrl);
  await chooseBackupFile(page, file);
}

defineScreenState('backup', '/backup?seed=sample', waitForText('None yet'));

defineScreenState('backup-empty', '/backup?seed=empty', waitForText('Nothing to back up yet'));

defineScreenState('backup-reminder', '/?seed=sample', (page) =>
  getControl(page, 'button', 'Not this month').scrollIntoViewIfNeeded(),
);

defineScreenState('backup-password', CREATE_URL, async (page) => {
  await fillPassword(page, 'Password', 'rosemary');
  await pressButton(page, 'Make the backup');
  await page.getByText('don’t match').waitFor();
});

defineScreenState('backup-progress', CREATE_URL, async (page) => {
  // Key derivation never finishes, which holds the dialog open.
  await page.evaluate(() => void (crypto.subtle.deriveBits = () => new Promise(() => {})));
  await submitNewPassword(page);
  await page.getByRole('progressbar').waitFor();
});

defineScreenState('backup-ready', CREATE_URL, async (page) => {
  await submitNewPassword(page);
  await page.getByText('Now save it somewhere safe').waitFor();
});

defineScreenState('backup-shared', CREATE_URL, async (page) => {
  await submitNewPassword(page);
  await pressButton(page, 'Share');
  await page.getByText('Did you send the backup?').waitFor();
});

defineScreenState('readable-copy', '/backup/readable-copy?seed=sample', waitForText('like a book'));

defineScreenState('readable-copy-ready', '/backup/readable-copy?seed=sample', async (page) => {
  await pressButton(page, 'Make the copy');
  await page.getByText('Your copy is ready').waitFor();
});

defineScreenState('restore', '/backup/restore?seed=empty', waitForText('Bring your journal back'));

defineScreenState('restore-damaged', '/backup/restore?seed=empty', async (page) => {
  await chooseBackupFile(page, { name: 'backup.zip', buffer: Buffer.from('PK\x03\x04') });
  await page.getByText('damaged or incomplete').waitFor();
});

defineScreenState('restore-wrong-password', CREATE_URL, async (page) => {
  await chooseSampleBackup(page, '/backup/restore');
  await submitPassword(page, 'another password');
  await page.getByText('doesn’t open this backup').waitFor();
});

defineScreenState('restore-confirm', CREATE_URL, async (page) => {
  await chooseSampleBackup(page, '/backup/restore?seed=large&seedEntryCount=5');
  await submitPassword(page);
  await page.getByText('Here is what it holds').waitFor();
});

defineScreenState('restore-nothing-new', CREATE_URL, async (page) => {
  await chooseSampleBackup(page, '/backup/restore');
  await submitPassword(page);
  await page.getByText('It’s all here already').waitFor();
});
