import {
  audioSystem,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  resetAudioSystem,
} from '@test/mocks/expo-audio.mock';

import { createDeviceAudioRecorder } from './device-audio-recorder';

jest.mock('expo-audio', () => jest.requireActual('@test/mocks/expo-audio.mock'));

const { requestPermission, startRecording } = createDeviceAudioRecorder();

beforeEach(() => {
  jest.clearAllMocks();
  resetAudioSystem();
});

describe('requestPermission', () => {
  it('does not ask when access is granted', async () => {
    getRecordingPermissionsAsync.mockResolvedValue({ granted: true });

    expect(await requestPermission()).toBe(true);
    expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
  });

  it.each([true, false])('returns the answer %s', async (granted) => {
    getRecordingPermissionsAsync.mockResolvedValue({ granted: false });
    requestRecordingPermissionsAsync.mockResolvedValue({ granted });

    expect(await requestPermission()).toBe(granted);
  });
});

describe('startRecording', () => {
  it('reports the duration and the input level', async () => {
    const recording = await startRecording();
    audioSystem.recorder.durationMillis = 1_200;

    expect(recording.getStatus()).toEqual({ state: 'recording', durationMs: 1_200, levelDb: -18 });
  });

  it('rejects during a call and releases the prepared recorder', async () => {
    audioSystem.isCallActive = true;

    await expect(startRecording()).rejects.toMatchObject({ code: 'MicrophoneUnavailable' });
    expect(audioSystem.recorder.isReleased).toBe(true);
  });

  it.each([
    ['pauseRecording', 'paused'],
    ['resumeRecording', 'recording'],
  ])('tolerates a repeated %s', async (method, expectedState) => {
    const recording = await startRecording();
    recording.pauseRecording();

    recording[method]();
    recording[method]();

    expect(recording.getStatus().state).toBe(expectedState);
  });

  it('pauses again when the system restarts a paused recorder', async () => {
    const recording = await startRecording();
    recording.pauseRecording();

    audioSystem.recorder.record();

    expect(recording.getStatus().state).toBe('paused');
    expect(audioSystem.recorder.isRecording).toBe(false);
  });

  it('stays paused after a call', async () => {
    const recording = await startRecording();
    audioSystem.recorder.pause();
    recording.getStatus();

    audioSystem.recorder.record();

    expect(recording.getStatus().state).toBe('paused');
    expect(audioSystem.recorder.isRecording).toBe(false);
  });

  it.each([
    ['an error event', (recorder) => recorder.emitEvent({ hasError: true })],
    ['a native stop', (recorder) => recorder.stop()],
    ['a media services reset', (recorder) => (recorder.mediaServicesDidReset = true)],
  ])('keeps the last duration after %s', async (_description, abortRecorder) => {
    const recording = await startRecording();
    audioSystem.recorder.durationMillis = 8_000;
    recording.getStatus();

    audioSystem.recorder.durationMillis = 0;
    await abortRecorder(audioSystem.recorder);

    expect(recording.getStatus()).toMatchObject({ state: 'aborted', durationMs: 8_000 });
  });

  it('returns the file with its duration from before the stop', async () => {
    const recording = await startRecording();
    audioSystem.recorder.durationMillis = 10_040;

    expect(await recording.stopRecording()).toEqual({
      uri: 'file:///cache/recording.m4a',
      durationMs: 10_040,
    });
  });

  it('returns the recorded file after a media services reset prepares another', async () => {
    const recording = await startRecording();

    audioSystem.recorder.mediaServicesDidReset = true;
    audioSystem.recorder.uri = 'file:///cache/empty.m4a';

    expect(await recording.stopRecording()).toMatchObject({ uri: 'file:///cache/recording.m4a' });
  });

  it('releases the recorder and leaves record mode on stop', async () => {
    const recording = await startRecording();

    await recording.stopRecording();

    expect(audioSystem.recorder.isReleased).toBe(true);
    expect(audioSystem.mode).toMatchObject({ allowsRecording: false, playsInSilentMode: true });
  });
});
