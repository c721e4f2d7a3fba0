import { getMediaFileUri } from '@/infrastructure/files/media-files';
import { FakeAudioPlayer } from '@test/fakes/audio-player.fake';
import { FakeFileSystem } from '@test/fakes/file-system.fake';

import { createPlaybackStore } from './playback-store';

function createFixture() {
  const fileSystem = new FakeFileSystem();
  fileSystem.seedFile(getMediaFileUri(fileSystem, 'first.m4a'), 'audio:40');
  fileSystem.seedFile(getMediaFileUri(fileSystem, 'second.m4a'), 'audio:60');
  const audioPlayer = new FakeAudioPlayer(fileSystem);
  const store = createPlaybackStore({ audioPlayer, fileSystem });
  return { ...store.getState(), fileSystem, playbacks: audioPlayer.playbacks, store };
}

describe('playback store', () => {
  it('plays one file at a time', async () => {
    const { playFile, playbacks } = createFixture();

    await playFile('first.m4a');
    await playFile('second.m4a');

    expect(playbacks).toMatchObject([{ state: 'released' }, { state: 'playing' }]);
  });

  it.each(['pausePlayback', 'releasePlayback'])('cancels a pending load on %s', async (action) => {
    const { playFile, playbacks, store } = createFixture();

    await Promise.all([playFile('first.m4a'), store.getState()[action]()]);

    expect(playbacks).toMatchObject([{ state: 'released' }]);
  });

  it('starts at a position that was set before playback', async () => {
    const { playFile, playbacks, seekFile } = createFixture();

    seekFile('first.m4a', 12);
    await playFile('first.m4a');

    expect(playbacks).toMatchObject([{ state: 'playing', positionSec: 12 }]);
  });

  it('continues from the same position after a release', async () => {
    const { playFile, playbacks, releasePlayback } = createFixture();
    await playFile('first.m4a');
    playbacks[0].emitStatus('playing', 17);

    releasePlayback();
    await playFile('first.m4a');

    expect(playbacks[1]).toMatchObject({ state: 'playing', positionSec: 17 });
  });

  it.each([
    ['paused', { isPlaying: false, hasFailed: false, positionSec: 17 }],
    ['finished', { isPlaying: false, hasFailed: false, positionSec: 0 }],
    ['failed', { isPlaying: false, hasFailed: true }],
  ])('follows the player when it reports %s', async (state, expectedProgress) => {
    const { playFile, playbacks, store } = createFixture();
    await playFile('first.m4a');

    playbacks[0].emitStatus(state, 17);

    expect(store.getState()).toMatchObject(expectedProgress);
  });

  it('plays after the path of the document directory changes', async () => {
    const { fileSystem, playFile, playbacks } = createFixture();
    fileSystem.moveDocumentDirectory('file:///updated/Documents');

    await playFile('first.m4a');

    expect(playbacks).toMatchObject([
      { state: 'playing', uri: 'file:///updated/Documents/first.m4a' },
    ]);
  });
});
