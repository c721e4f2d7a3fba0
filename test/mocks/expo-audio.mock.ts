import { Platform } from 'react-native';

export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a', android: {}, ios: {} } };

/** The state of the native module. `recorder` and `player` are the last ones created. */
export const audioSystem = {};

export function resetAudioSystem() {
  Object.assign(audioSystem, { mode: {}, isCallActive: false, recorder: null, player: null });
}

export const getRecordingPermissionsAsync = jest.fn();
export const requestRecordingPermissionsAsync = jest.fn();

export async function setAudioModeAsync(mode) {
  audioSystem.mode = mode;
}

class SharedObject {
  listeners = new Set();
  isReleased = false;

  addListener(_eventName, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  removeAllListeners() {
    this.listeners.clear();
  }

  emitEvent(event) {
    for (const listener of [...this.listeners]) listener(event);
  }

  release() {
    this.isReleased = true;
  }
}

class AudioRecorder extends SharedObject {
  uri = null;
  isPrepared = false;
  isRecording = false;
  durationMillis = 0;
  mediaServicesDidReset = false;

  constructor(options) {
    super();
    this.options = options;
    audioSystem.recorder = this;
  }

  async prepareToRecordAsync() {
    this.isPrepared = true;
    this.uri = 'file:///cache/recording.m4a';
  }

  record() {
    if (Platform.OS === 'ios' && !audioSystem.mode.allowsRecording) {
      throw new Error('RecordingDisabledException');
    }
    if (Platform.OS === 'android' && (this.isRecording || audioSystem.isCallActive)) {
      throw new Error('IllegalStateException');
    }
    this.isRecording = this.isPrepared && !audioSystem.isCallActive;
  }

  pause() {
    if (Platform.OS === 'android' && !this.isRecording) throw new Error('IllegalStateException');
    this.isRecording = false;
  }

  async stop() {
    Object.assign(this, { isPrepared: false, isRecording: false, durationMillis: 0 });
  }

  getStatus() {
    const { isPrepared, isRecording, durationMillis, mediaServicesDidReset } = this;
    const metering = isRecording && this.options.isMeteringEnabled ? -18 : undefined;
    return { canRecord: isPrepared, isRecording, durationMillis, mediaServicesDidReset, metering };
  }
}

export const AudioModule = { AudioRecorder };

export function createAudioPlayer() {
  audioSystem.player = Object.assign(new SharedObject(), {
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    seekTo: jest.fn(async () => {}),
  });
  return audioSystem.player;
}
