import { getMediaFileUri } from '@/infrastructure/files/media-files';
import { fillStorage } from '@test/helpers/seeded-services';
import { createVoiceRuntime, LOVED_ONE, PAGE_LOCATION, recordTake } from '@test/helpers/voice';

import {
  pauseRecording,
  pollRecording,
  resumeRecording,
  startRecording,
  stopRecording,
} from './recording-operations';
import { listUnsavedTakes } from './unsaved-takes';

async function createRecordingRuntime(elapsedMs) {
  const runtime = await createVoiceRuntime();
  await startRecording(runtime, PAGE_LOCATION);
  runtime.clock.advanceTime(elapsedMs);
  return runtime;
}

describe('startRecording', () => {
  it.each([
    ['PremiumRequired', (runtime) => runtime.entitlementStore.setState({ isPremium: false })],
    ['StorageFull', fillStorage],
    ['MicrophoneUnavailable', (runtime) => (runtime.audioRecorder.isMicrophoneAvailable = false)],
  ])('rejects with %s and stays idle', async (code, arrangeFailure) => {
    const runtime = await createVoiceRuntime();
    await arrangeFailure(runtime);

    await expect(startRecording(runtime, PAGE_LOCATION)).rejects.toMatchObject({ code });

    expect(runtime.recordingStore.getState().phase).toBe('idle');
  });

  it('does not record behind the lock', async () => {
    const runtime = await createVoiceRuntime();
    runtime.lockStore.setState({ isLocked: true });

    await startRecording(runtime, PAGE_LOCATION);

    expect(runtime.audioRecorder.recording).toBeNull();
  });

  it('keeps the take in progress when it is called twice', async () => {
    const runtime = await createRecordingRuntime(3_000);

    const take = await recordTake(runtime, 2);

    expect(take.durationSec).toBe(5);
  });

  it('ends playback', async () => {
    const runtime = await createVoiceRuntime();
    const take = await recordTake(runtime, 5);
    await runtime.playbackStore.getState().playFile(take.filePath);

    await startRecording(runtime, PAGE_LOCATION);

    expect(runtime.audioPlayer.playbacks).toMatchObject([{ state: 'released' }]);
  });
});

describe('pollRecording', () => {
  it.each([
    [299_999, null],
    [300_000, 'limit'],
  ])('after %i ms returns %s', async (elapsedMs, expectedReason) => {
    expect(pollRecording(await createRecordingRuntime(elapsedMs))).toBe(expectedReason);
  });

  it('does not count paused time', async () => {
    const runtime = await createRecordingRuntime(4_000);
    pauseRecording(runtime);
    runtime.clock.advanceTime(600_000);
    resumeRecording(runtime);
    runtime.clock.advanceTime(2_000);

    expect(pollRecording(runtime)).toBeNull();
    expect(runtime.recordingStore.getState().durationMs).toBe(6_000);
  });

  it('reports a recording that the system ended', async () => {
    const runtime = await createRecordingRuntime(4_000);

    runtime.audioRecorder.recording.setState('aborted');

    expect(pollRecording(runtime)).toBe('aborted');
  });
});

describe('stopRecording', () => {
  it('moves the take from the cache to the media directory', async () => {
    const runtime = await createVoiceRuntime();

    const { filePath } = await recordTake(runtime, 5);

    const { fileSystem } = runtime;
    expect(fileSystem.listFileUris()).toEqual([getMediaFileUri(fileSystem, filePath)]);
  });

  it('caps an overshoot at five minutes', async () => {
    expect((await recordTake(await createVoiceRuntime(), 302)).durationSec).toBe(300);
  });

  it('deletes a take under a second', async () => {
    const runtime = await createRecordingRuntime(999);

    expect(await stopRecording(runtime)).toBe('too-short');
    expect(runtime.fileSystem.listFileUris()).toEqual([]);
  });

  it('rejects a take whose file is empty', async () => {
    const runtime = await createRecordingRuntime(5_000);
    runtime.audioRecorder.recording.shouldFail = true;

    await expect(stopRecording(runtime)).rejects.toMatchObject({ code: 'RecordingFailed' });
    expect(await listUnsavedTakes(runtime, LOVED_ONE.id)).toEqual([]);
  });

  it('stops a recording that is still starting', async () => {
    const runtime = await createVoiceRuntime();

    await Promise.all([startRecording(runtime, PAGE_LOCATION), stopRecording(runtime)]);

    expect(runtime.audioRecorder.recording.state).toBe('stopped');
  });

  it('still offers the take when storage fills during the recording', async () => {
    const runtime = await createRecordingRuntime(5_000);
    runtime.keyValueStore.isFull = true;

    await expect(stopRecording(runtime)).rejects.toThrow('disk is full');

    expect(await listUnsavedTakes(runtime, LOVED_ONE.id)).toMatchObject([{ durationSec: 5 }]);
  });
});
