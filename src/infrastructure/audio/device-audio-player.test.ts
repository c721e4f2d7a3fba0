import { audioSystem, resetAudioSystem } from '@test/mocks/expo-audio.mock';

import { createDeviceAudioPlayer, LOAD_TIMEOUT_MS } from './device-audio-player';

jest.mock('expo-audio', () => jest.requireActual('@test/mocks/expo-audio.mock'));

const { loadFile } = createDeviceAudioPlayer();

async function loadWithStatus(status = { isLoaded: true, duration: 42.5 }, startSec = 0) {
  const playbackPromise = loadFile('file:///voice.m4a', startSec);
  await jest.advanceTimersByTimeAsync(0);
  audioSystem.player.emitEvent({ isLoaded: false, duration: 0 });
  audioSystem.player.emitEvent(status);
  return playbackPromise;
}

beforeEach(() => {
  jest.useFakeTimers();
  resetAudioSystem();
});

describe('loadFile', () => {
  it('ignores the silent switch', async () => {
    await loadWithStatus();

    expect(audioSystem.mode).toMatchObject({ playsInSilentMode: true, allowsRecording: false });
  });

  it.each([
    [42.5, 42.5],
    [0, null],
  ])('reports a native duration of %d as %s', async (duration, expectedDurationSec) => {
    const playback = await loadWithStatus({ isLoaded: true, duration });

    expect(playback.durationSec).toBe(expectedDurationSec);
  });

  it('seeks to startSec with no tolerance', async () => {
    await loadWithStatus(undefined, 12);

    expect(audioSystem.player.seekTo).toHaveBeenCalledWith(12, 0, 0);
  });

  it('rejects an undecodable file and releases the player', async () => {
    await expect(loadWithStatus({ error: 'Cannot Open' })).rejects.toMatchObject({
      code: 'UnplayableAudio',
    });
    expect(audioSystem.player.isReleased).toBe(true);
  });

  it('rejects a file that never loads', async () => {
    const errorPromise = loadFile('file:///voice.m4a').catch((error) => error);

    await jest.advanceTimersByTimeAsync(LOAD_TIMEOUT_MS);

    expect(await errorPromise).toMatchObject({ code: 'UnplayableAudio' });
  });

  it.each([
    ['playing', { playing: true, timeControlStatus: 'playing' }],
    ['playing', { playing: false, timeControlStatus: 'waitingToPlayAtSpecifiedRate' }],
    ['paused', { playing: false, timeControlStatus: 'paused' }],
    ['finished', { didJustFinish: true, timeControlStatus: 'paused' }],
    ['failed', { error: 'Source error' }],
  ])('reports %s for the status %j', async (expectedState, status) => {
    const listener = jest.fn();
    (await loadWithStatus()).addStatusListener(listener);

    audioSystem.player.emitEvent({ ...status, currentTime: 3 });

    expect(listener).toHaveBeenCalledWith({ state: expectedState, positionSec: 3 });
  });

  it('silences and unregisters the player on release', async () => {
    (await loadWithStatus()).releasePlayback();

    expect(audioSystem.player.pause).toHaveBeenCalled();
    expect(audioSystem.player.remove).toHaveBeenCalled();
    expect(audioSystem.player.isReleased).toBe(true);
  });
});
