import { AppError } from '@/domain/app-error';
import type {
  AudioRecorder,
  Recording,
  RecordingStatus,
} from '@/infrastructure/audio/audio-recorder';

import type { FakeClock } from './clock.fake';
import type { FakeFileSystem } from './file-system.fake';

/** Measures its duration with the fake clock. The file's content is "audio:<seconds>". */
class FakeRecording implements Recording {
  state: RecordingStatus['state'] | 'stopped' = 'recording';
  /** Makes `stop` leave an empty file, as a failed native stop does. */
  shouldFail = false;
  private durationMs = 0;
  private measuredAtMs: number;

  constructor(
    private readonly clock: FakeClock,
    private readonly fileSystem: FakeFileSystem,
  ) {
    this.measuredAtMs = clock.getMonotonicMs();
  }

  getStatus() {
    const nowMs = this.clock.getMonotonicMs();
    if (this.state === 'stopped') throw new Error('The recording is already stopped');
    if (this.state === 'recording') this.durationMs += nowMs - this.measuredAtMs;
    this.measuredAtMs = nowMs;
    return { state: this.state, durationMs: this.durationMs, levelDb: -20 };
  }

  setState(state: FakeRecording['state']) {
    this.getStatus();
    this.state = state;
  }

  pauseRecording() {
    this.setState('paused');
  }

  resumeRecording() {
    this.setState('recording');
  }

  async stopRecording() {
    this.setState('stopped');
    const uri = this.fileSystem.seedFile(
      `${this.fileSystem.cacheDirectoryUri}/ExpoAudio/recording.m4a`,
      this.shouldFail ? '' : `audio:${this.durationMs / 1_000}`,
    );
    return { uri, durationMs: this.durationMs };
  }
}

export class FakeAudioRecorder implements AudioRecorder {
  isPermissionGranted = true;
  isMicrophoneAvailable = true;
  /** The recording that started last. */
  recording: FakeRecording | null = null;

  constructor(
    private readonly clock: FakeClock,
    private readonly fileSystem: FakeFileSystem,
  ) {}

  async requestPermission() {
    return this.isPermissionGranted;
  }

  async startRecording() {
    if (!this.isMicrophoneAvailable) {
      throw new AppError('MicrophoneUnavailable', 'isMicrophoneAvailable is false');
    }
    this.recording = new FakeRecording(this.clock, this.fileSystem);
    return this.recording;
  }
}
