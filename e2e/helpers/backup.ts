import { readFile } from 'node:fs/promises';

import { pressButton } from './controls';

export const PASSWORD = 'linen harbor plum otter';

export function fillPassword(page, label, password = PASSWORD) {
  return page.getByLabel(label, { exact: true }).fill(password);
}

/** Starts on the page that asks for a new password. */
export async function submitNewPassword(page) {
  await fillPassword(page, 'Password');
  await fillPassword(page, 'Password again');
  await pressButton(page, 'Make the backup');
}

/** Saves the finished archive, and returns it in the form that `chooseBackupFile` takes. */
export async function saveArchive(page) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Save to a folder');
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

export async function chooseBackupFile(page, file) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a backup file');
  await (await chooserPromise).setFiles({ ...file, mimeType: 'application/zip' });
}

export async function submitPassword(page, password = PASSWORD) {
  await fillPassword(page, 'Password', password);
  await pressButton(page, 'Open the backup');
}
