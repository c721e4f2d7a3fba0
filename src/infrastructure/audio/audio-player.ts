export interface PlaybackStatus {
  state: 'playing' | 'paused' | 'finished' | 'failed';
  positionSec: number;
}

/** One loaded file. No method may be called after `release`. */
export interface Playback {
  /** Null if the player cannot tell, as for AMR on Android. Such a file cannot seek. */
  readonly durationSec: number | null;
  addStatusListener(listener: (status: PlaybackStatus) => void): void;
  startPlayback(): void;
  pausePlayback(): void;
  seekTo(positionSec: number): Promise<void>;
  releasePlayback(): void;
}

export interface AudioPlayer {
  /** Loads a file, paused at `startSec`. Rejects with `UnplayableAudio`. */
  loadFile(loadableUri: string, startSec?: number): Promise<Playback>;
}
