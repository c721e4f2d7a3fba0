import { type AudioStatus, createAudioPlayer, type AudioPlayer as NativePlayer } from 'expo-audio';

import { AppError } from '@/domain/app-error';

import type { AudioPlayer, PlaybackStatus } from './audio-player';
import { setAudioMode } from './device-audio-mode';

export const LOAD_TIMEOUT_MS = 15_000;

const PLAYER_OPTIONS = {
  updateInterval: 100,
  // Otherwise iOS deactivates the session 100 ms after a pause, even if a recording has started.
  keepAudioSessionActive: true,
};

function waitUntilLoaded(player: NativePlayer): Promise<AudioStatus> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`Loading exceeded ${LOAD_TIMEOUT_MS} ms`)),
      LOAD_TIMEOUT_MS,
    );
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (!status.error && !status.isLoaded) return;
      clearTimeout(timeout);
      subscription.remove();
      if (status.error) reject(new Error(status.error));
      else resolve(status);
    });
  });
}

function getPlaybackState(status: AudioStatus): PlaybackStatus['state'] {
  if (status.error) return 'failed';
  if (status.didJustFinish) return 'finished';
  // On iOS status.playing is also false while the player buffers after a seek.
  return status.timeControlStatus === 'paused' && !status.playing ? 'paused' : 'playing';
}

/** The default tolerance on iOS is unlimited. */
function seekExactly(player: NativePlayer, positionSec: number): Promise<void> {
  return player.seekTo(positionSec, 0, 0);
}

function releasePlayer(player: NativePlayer): void {
  player.removeAllListeners('playbackStatusUpdate');
  player.pause();
  // Unregisters the player, so that the module cannot resume it on foreground.
  player.remove();
  player.release();
}

export function createDeviceAudioPlayer(): AudioPlayer {
  return {
    async loadFile(loadableUri, startSec = 0) {
      await setAudioMode({ allowsRecording: false });
      const player = createAudioPlayer({ uri: loadableUri }, PLAYER_OPTIONS);
      try {
        const { duration } = await waitUntilLoaded(player);
        if (startSec > 0) await seekExactly(player, startSec);
        return {
          durationSec: duration > 0 ? duration : null,
          addStatusListener: (listener) =>
            player.addListener('playbackStatusUpdate', (status) =>
              listener({ state: getPlaybackState(status), positionSec: status.currentTime }),
            ),
          startPlayback: () => player.play(),
          pausePlayback: () => player.pause(),
          seekTo: (positionSec) => seekExactly(player, positionSec),
          releasePlayback: () => releasePlayer(player),
        };
      } catch (cause) {
        releasePlayer(player);
        throw new AppError('UnplayableAudio', `Loading ${loadableUri} failed`, { cause });
      }
    },
  };
}
