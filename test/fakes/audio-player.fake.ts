import { AppError } from '@/domain/app-error';
import type { AudioPlayer, Playback, PlaybackStatus } from '@/infrastructure/audio/audio-player';

import type { FakeFileSystem } from './file-system.fake';

class FakePlayback implements Playback {
  state: PlaybackStatus['state'] | 'released' = 'paused';
  private listener?: (status: PlaybackStatus) => void;

  constructor(
    readonly uri: string,
    readonly durationSec: number | null,
    public positionSec: number,
  ) {}

  emitStatus(state: PlaybackStatus['state'], positionSec = this.positionSec) {
    if (this.state === 'released') throw new Error('The playback is already released');
    this.state = state;
    this.positionSec = positionSec;
    this.listener?.({ state, positionSec });
  }

  addStatusListener(listener: (status: PlaybackStatus) => void) {
    this.listener = listener;
  }

  startPlayback() {
    this.emitStatus('playing');
  }

  pausePlayback() {
    this.emitStatus('paused');
  }

  async seekTo(positionSec: number) {
    this.positionSec = positionSec;
  }

  releasePlayback() {
    this.state = 'released';
  }
}

/** Plays a file whose content ends with "audio:<seconds>". 0 seconds is an unknown duration. */
export class FakeAudioPlayer implements AudioPlayer {
  readonly playbacks: FakePlayback[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async loadFile(uri: string, startSec = 0) {
    const content = await this.fileSystem.readTextFile(uri).catch(() => '');
    const match = /audio:([\d.]+)$/.exec(content);
    if (!match) throw new AppError('UnplayableAudio', `Loading ${uri} failed`);
    const playback = new FakePlayback(uri, Number(match[1]) || null, startSec);
    this.playbacks.push(playback);
    return playback;
  }
}
