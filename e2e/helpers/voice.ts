import { MARGARET_ID } from '@dev/seed/sample-loved-ones';

import { getControl, pressButton } from './controls';

const SHEET_ANIMATION_TIMEOUT_MS = 800;

export const LOVED_ONE_URL = `/loved-one/${MARGARET_ID}?seed=sample&billing=premium`;

/** A click on a sheet that is still sliding in makes Playwright scroll the sheet's container. */
async function waitForSheetButton(page, name) {
  await getControl(page, 'button', name).waitFor();
  await page.waitForTimeout(SHEET_ANIMATION_TIMEOUT_MS);
}

export async function openRecorder(page) {
  await pressButton(page, 'Add a memory');
  await waitForSheetButton(page, /Record a voice note/);
  await pressButton(page, /Record a voice note/);
  await waitForSheetButton(page, 'Record');
}

/** Waits until the timer shows at least `durationSec`, which must be a single digit. */
export function waitForRecordedTime(page, durationSec) {
  const timePattern = new RegExp(`0:(0[${durationSec}-9]|[1-5]\\d)`);
  return page.getByRole('timer').getByText(timePattern).waitFor();
}

export async function recordTake(page, durationSec, buttonName = 'Record') {
  await pressButton(page, buttonName);
  await waitForRecordedTime(page, durationSec);
  await pressButton(page, 'Done');
  await waitForSheetButton(page, 'Discard');
}

export async function importAudioFile(page, name, buffer) {
  await pressButton(page, 'Add a memory');
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, /Add an audio file/);
  await (await fileChooserPromise).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}
