import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/application/runtime/services';
import type { Playback, PlaybackStatus } from '@/infrastructure/audio/audio-player';
import { getLoadableMediaUri } from '@/infrastructure/files/media-files';

export interface PlaybackProgress {
  isPlaying: boolean;
  hasFailed: boolean;
  positionSec: number;
}

interface PlaybackState extends PlaybackProgress {
  /** The media file that the progress describes. */
  filePath: string | null;
  playFile: (filePath: string) => Promise<void>;
  seekFile: (filePath: string, positionSec: number) => void;
  pausePlayback: () => void;
  /** Frees the player, which the system could otherwise resume, and keeps the position. */
  releasePlayback: () => void;
}

export type PlaybackStore = StoreApi<PlaybackState>;

export const INITIAL_PROGRESS: PlaybackProgress = {
  isPlaying: false,
  hasFailed: false,
  positionSec: 0,
};

/** Owns the app's only player, so one file plays at a time and outlives its list row. */
export function createPlaybackStore({ audioPlayer, fileSystem }: Services): PlaybackStore {
  let playback: Playback | null = null;
  /** Incremented to cancel a pending load. */
  let currentLoadId = 0;

  return createStore<PlaybackState>((setState, getState) => {
    function releasePlayback(): void {
      currentLoadId += 1;
      playback?.releasePlayback();
      playback = null;
      setState({ isPlaying: false });
    }

    function failPlayback(): void {
      releasePlayback();
      setState({ hasFailed: true });
    }

    function selectFile(filePath: string): void {
      if (filePath === getState().filePath) return;
      releasePlayback();
      setState({ ...INITIAL_PROGRESS, filePath });
    }

    function handleStatus({ state, positionSec }: PlaybackStatus): void {
      if (state === 'failed') {
        failPlayback();
      } else if (state === 'finished') {
        releasePlayback();
        setState(INITIAL_PROGRESS);
      } else {
        setState({ isPlaying: state === 'playing', positionSec });
      }
    }

    async function playFile(filePath: string): Promise<void> {
      selectFile(filePath);
      setState({ isPlaying: true, hasFailed: false });
      currentLoadId += 1;
      const loadId = currentLoadId;
      try {
        if (!playback) {
          const uri = getLoadableMediaUri(fileSystem, filePath);
          const loadedPlayback = await audioPlayer.loadFile(uri, getState().positionSec);
          if (loadId !== currentLoadId) return loadedPlayback.releasePlayback();
          playback = loadedPlayback;
          playback.addStatusListener(handleStatus);
        }
        playback.startPlayback();
      } catch {
        if (loadId === currentLoadId) failPlayback();
      }
    }

    return {
      ...INITIAL_PROGRESS,
      filePath: null,
      playFile,
      releasePlayback,
      seekFile(filePath, positionSec) {
        selectFile(filePath);
        setState({ positionSec });
        playback?.seekTo(positionSec).catch(failPlayback);
      },
      pausePlayback() {
        if (!playback) return releasePlayback();
        playback.pausePlayback();
        setState({ isPlaying: false });
      },
    };
  });
}
