import { expect, test } from '@playwright/test';

import { createSampleAudio } from '@dev/seed/sample-audio';

import { getControl, pressButton } from './helpers/controls';
import { importAudioFile, LOVED_ONE_URL, openRecorder, recordTake } from './helpers/voice';

function getSeekBar(page, title) {
  return getControl(page, 'slider', `Position in ${title}`);
}

async function importVoicemail(page) {
  await importAudioFile(page, 'voicemail', Buffer.from(await createSampleAudio(41).arrayBuffer()));
  await getControl(page, 'button', 'Play voicemail').waitFor();
}

test.beforeEach(({ page }) => page.goto(LOVED_ONE_URL));

test('a recording from the microphone plays to its end after a reload', async ({ page }) => {
  await openRecorder(page);
  await recordTake(page, 3);
  await pressButton(page, 'Save voice note');
  await page.getByText('Voice note saved').waitFor();
  await page.reload();

  await pressButton(page, 'Play voice note');

  await expect(getSeekBar(page, 'voice note')).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await expect(getSeekBar(page, 'voice note')).toHaveAttribute('aria-valuenow', '0');
  await expect(getControl(page, 'button', 'Play voice note')).toBeVisible();
});

test('an audio file without an extension plays from a tapped position', async ({ page }) => {
  await importVoicemail(page);

  await getSeekBar(page, 'voicemail').click();
  await expect(getSeekBar(page, 'voicemail')).toHaveAttribute('aria-valuetext', '0:20 of 0:41');
  await pressButton(page, 'Play voicemail');

  await expect(getSeekBar(page, 'voicemail')).toHaveAttribute('aria-valuenow', /^2[2-9]/);
});

test('dragging along the waveform seeks', async ({ page }) => {
  await importVoicemail(page);
  await getSeekBar(page, 'voicemail').hover();
  const { x, y, width, height } = await getSeekBar(page, 'voicemail').boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width * 0.74, y + height / 2, { steps: 8 });
  await page.mouse.up();

  await expect(getSeekBar(page, 'voicemail')).toHaveAttribute('aria-valuenow', '30');
});

test('a file that is not audio is refused with its cause', async ({ page }) => {
  await importAudioFile(page, 'letter.mp3', Buffer.from('Dear Mom'));

  await expect(page.getByText('This phone can’t play that file')).toBeVisible();
});
