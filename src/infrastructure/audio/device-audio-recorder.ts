import {
  AudioModule,
  getRecordingPermissionsAsync,
  type AudioRecorder as NativeRecorder,
  RecordingPresets,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import { AppError } from '@/domain/app-error';

import {
  type AudioRecorder,
  type Recording,
  type RecordingStatus,
  SILENCE_DB,
} from './audio-recorder';
import { setAudioMode } from './device-audio-mode';

/** `useAudioRecorder` is not used: it releases the recorder on unmount, before a stop completes. */
async function startNativeRecorder(): Promise<NativeRecorder> {
  const options = { ...RecordingPresets.HIGH_QUALITY, isMeteringEnabled: true };
  await setAudioMode({ allowsRecording: true });
  // Unlike prepareToRecordAsync, the constructor expects the platform's options at the top level.
  const platformOptions = Platform.OS === 'ios' ? options.ios : options.android;
  const recorder = new AudioModule.AudioRecorder({ ...options, ...platformOptions });
  try {
    await recorder.prepareToRecordAsync(options);
    recorder.record();
    // iOS ignores a failed start; only this property reflects it.
    if (!recorder.isRecording) throw new Error('isRecording is false after record()');
    return recorder;
  } catch (error) {
    recorder.release();
    throw error;
  }
}

function createRecording(recorder: NativeRecorder): Recording {
  // Read once: after a media services reset, iOS points recorder.uri at a new, empty file.
  const uri = recorder.uri ?? '';
  let shouldRecord = true;
  let hasError = false;
  let durationMs = 0;
  recorder.addListener('recordingStatusUpdate', (event) => {
    hasError ||= event.hasError;
  });

  function getStatus(): RecordingStatus {
    const status = recorder.getStatus();
    // durationMillis is 0 once the recorder has stopped, so the last value is kept.
    if (hasError || status.mediaServicesDidReset || !status.canRecord) {
      return { state: 'aborted', durationMs, levelDb: SILENCE_DB };
    }
    durationMs = status.durationMillis;
    // An iOS call pauses and later restarts the recorder, without an event for either.
    if (!shouldRecord || !recorder.isRecording) pauseRecording();
    const state = shouldRecord ? 'recording' : 'paused';
    return { state, durationMs, levelDb: status.metering ?? SILENCE_DB };
  }

  function pauseRecording(): void {
    shouldRecord = false;
    // Android throws if the recorder is not running.
    if (recorder.getStatus().isRecording) recorder.pause();
  }

  return {
    getStatus,
    pauseRecording,
    resumeRecording() {
      if (!recorder.isRecording) recorder.record();
      shouldRecord = true;
    },
    async stopRecording() {
      const recordedFile = { uri, durationMs: getStatus().durationMs };
      try {
        await recorder.stop();
      } finally {
        recorder.release();
      }
      // Not awaited: a failure must not lose the take, and playback sets the mode again.
      setAudioMode({ allowsRecording: false }).catch(() => undefined);
      return recordedFile;
    },
  };
}

export function createDeviceAudioRecorder(): AudioRecorder {
  return {
    async requestPermission() {
      // A request pauses the Android activity, so it is skipped when access is already granted.
      if ((await getRecordingPermissionsAsync()).granted) return true;
      return (await requestRecordingPermissionsAsync()).granted;
    },

    async startRecording() {
      try {
        return createRecording(await startNativeRecorder());
      } catch (cause) {
        throw new AppError('MicrophoneUnavailable', 'Starting the recorder failed', { cause });
      }
    },
  };
}
