export interface RecordingStatus {
  /** `aborted` means that the system ended the recording, which then only needs `stop`. */
  state: 'recording' | 'paused' | 'aborted';
  /** Excludes paused time. */
  durationMs: number;
  /** The input level in dBFS, from SILENCE_DB to 0. */
  levelDb: number;
}

export const SILENCE_DB = -160;

export interface RecordedFile {
  /** A cache file that the caller moves or deletes. After a failure it is empty or missing. */
  uri: string;
  durationMs: number;
}

/** One take. No method may be called after `stop`. */
export interface Recording {
  /** Must be polled. After an interruption such as a call, it reports `paused` until `resume`. */
  getStatus(): RecordingStatus;
  pauseRecording(): void;
  resumeRecording(): void;
  stopRecording(): Promise<RecordedFile>;
}

export interface AudioRecorder {
  /** Returns whether microphone access is granted, and asks if the system still allows that. */
  requestPermission(): Promise<boolean>;
  /** Rejects with `MicrophoneUnavailable`, for example during a call. */
  startRecording(): Promise<Recording>;
}
