import { fireEvent, screen } from '@testing-library/react-native';

import { getMediaFileUri } from '@/infrastructure/files/media-files';
import { createVoiceMemory } from '@test/helpers/memorial-records';
import { launchApp } from '@test/helpers/render-app';
import { openLovedOnePage, renderLovedOnePage } from '@test/helpers/render-memorial';
import { createSeededServices } from '@test/helpers/seeded-services';
import { openDeepLink, pressButton, runAction, setAppState } from '@test/helpers/user-actions';
import { LOVED_ONE } from '@test/helpers/voice';

const VOICE_MEMORY = createVoiceMemory(LOVED_ONE.id, { durationSec: 40 });

/** The subscription has lapsed, which leaves a recording playable. */
async function renderVoiceMemory(fileContent = 'audio:40') {
  const services = await createSeededServices({
    billingMode: 'lapsed',
    lovedOnes: [LOVED_ONE],
    memoryItems: [VOICE_MEMORY],
  });
  const { fileSystem } = services;
  const uri = getMediaFileUri(fileSystem, VOICE_MEMORY.filePath);
  if (fileContent === null) await fileSystem.deleteFile(uri);
  else fileSystem.seedFile(uri, fileContent);
  await launchApp(services);
  await openLovedOnePage();
  return services;
}

describe('voice player', () => {
  it('seeks with the screen reader', async () => {
    const { audioPlayer } = await renderVoiceMemory();
    await pressButton('Play voice note');

    await runAction(() =>
      fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
      }),
    );

    expect(audioPlayer.playbacks).toMatchObject([{ positionSec: 4 }]);
    expect(screen.getByText('0:04')).toBeOnTheScreen();
  });

  it.each([
    ['in the background', () => setAppState('background')],
    ['on leaving the page', () => openDeepLink('settings')],
  ])('releases the player %s', async (_description, interruptPlayback) => {
    const { audioPlayer } = await renderVoiceMemory();
    await pressButton('Play voice note');

    await interruptPlayback();

    expect(audioPlayer.playbacks).toMatchObject([{ state: 'released' }]);
  });

  it('explains a recording that this phone cannot play', async () => {
    await renderVoiceMemory('undecodable');

    await pressButton('Play voice note');

    expect(screen.getByText(/couldn’t play this recording/)).toBeOnTheScreen();
  });

  it('shows a placeholder for a missing file', async () => {
    await renderVoiceMemory(null);

    expect(screen.getByText(/This recording isn’t on this phone/)).toBeOnTheScreen();
  });
});

describe('audio import', () => {
  it.each([
    ['an empty file', { content: '' }, /That file is empty/],
    ['a file over the limit', { content: 'audio:9', sizeBytes: 300e6 }, /up to 200 MB/],
  ])('names the cause for %s', async (_description, selection, expectedText) => {
    const { documentPicker } = await renderLovedOnePage();
    documentPicker.selection = { name: 'voicemail.m4a', ...selection };

    await pressButton('Add a memory');
    await pressButton(/Add an audio file/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
