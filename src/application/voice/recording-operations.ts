import { AppState } from 'react-native';

import { getCurrentPlanAccess } from '@/application/plan/plan-access';
import type { Runtime } from '@/application/runtime/runtime';
import { AppError } from '@/domain/app-error';
import type { MemoryLocation } from '@/domain/memory-item';
import { assertFeatureUnlocked } from '@/domain/plan-access';
import {
  getTakeDurationSec,
  MAX_RECORDING_SEC,
  MIN_RECORDING_SEC,
  type TakeReservation,
} from '@/domain/voice-take';
import type { RecordedFile } from '@/infrastructure/audio/audio-recorder';
import { assertFreeSpace } from '@/infrastructure/files/file-system';
import { createMediaPath, moveFileToMedia } from '@/infrastructure/files/media-files';

import { reserveTake } from './take-reservations';
import { storeUnsavedTake, UNSAVED_TAKES_QUERY_KEY } from './unsaved-takes';

export const LEVEL_HISTORY_LENGTH = 52;

/** A five-minute take is about 5 MB. */
const REQUIRED_FREE_BYTES = 10 * 1024 * 1024;

export type StopResult = 'kept' | 'too-short' | 'not-recording';

/** Needs microphone access. Does nothing if a take is in progress or the app is not in view. */
export function startRecording(runtime: Runtime, location: MemoryLocation): Promise<void> {
  const { audioRecorder, fileSystem, lockStore, playbackStore, recordingStore } = runtime;
  return recordingStore.getState().enqueueTask(async () => {
    assertFeatureUnlocked(getCurrentPlanAccess(runtime), 'media');
    await assertFreeSpace(fileSystem, REQUIRED_FREE_BYTES);
    // The next launch deletes a reservation that gets no file.
    const reservation = await reserveTake(runtime, location);
    const isAppHidden = lockStore.getState().isLocked || AppState.currentState === 'background';
    if (isAppHidden || recordingStore.getState().phase !== 'idle') return;

    playbackStore.getState().releasePlayback();
    recordingStore.setState({ phase: 'starting' });
    try {
      const recording = await audioRecorder.startRecording();
      recordingStore.setState({ phase: 'recording', session: { recording, reservation } });
    } catch (error) {
      recordingStore.setState({ phase: 'idle' });
      throw error;
    }
  });
}

export function pauseRecording({ recordingStore }: Runtime): void {
  const { phase, session } = recordingStore.getState();
  if (phase !== 'recording') return;
  session?.recording.pauseRecording();
  recordingStore.setState({ phase: 'paused' });
}

export function resumeRecording({ recordingStore }: Runtime): void {
  const { phase, session } = recordingStore.getState();
  if (phase !== 'paused') return;
  session?.recording.resumeRecording();
  recordingStore.setState({ phase: 'recording' });
}

/** Copies the recorder's status to the store. Returns the reason to stop, if there is one. */
export function pollRecording({ recordingStore }: Runtime): 'limit' | 'aborted' | null {
  const { session, levelsDb } = recordingStore.getState();
  if (!session) return null;
  const { state, durationMs, levelDb } = session.recording.getStatus();
  if (state === 'aborted') return 'aborted';
  recordingStore.setState({
    phase: state,
    durationMs,
    levelsDb: state === 'paused' ? levelsDb : [...levelsDb, levelDb].slice(-LEVEL_HISTORY_LENGTH),
  });
  return getTakeDurationSec(durationMs) === MAX_RECORDING_SEC ? 'limit' : null;
}

async function storeRecordedFile(
  runtime: Runtime,
  { uri, durationMs }: RecordedFile,
  { reservedAt, ...fields }: TakeReservation,
): Promise<StopResult> {
  const { fileSystem } = runtime;
  const durationSec = getTakeDurationSec(durationMs);
  if (durationSec < MIN_RECORDING_SEC) {
    await fileSystem.deleteFile(uri);
    return 'too-short';
  }
  if (!(await fileSystem.getFileSize(uri))) {
    throw new AppError(
      'RecordingFailed',
      `The file of a ${durationMs} ms take is empty or missing`,
    );
  }
  await storeUnsavedTake(runtime, {
    ...fields,
    filePath: await moveFileToMedia(fileSystem, uri, createMediaPath(uri, fields.id)),
    durationSec,
    createdAt: reservedAt,
  });
  return 'kept';
}

/** Ends the recording and moves it out of the cache, as an unsaved take. */
export function stopRecording(runtime: Runtime): Promise<StopResult> {
  const { recordingStore } = runtime;
  return recordingStore.getState().enqueueTask(async () => {
    const { session } = recordingStore.getState();
    if (!session) return 'not-recording';
    recordingStore.setState({ phase: 'stopping', session: null });
    try {
      return await storeRecordedFile(
        runtime,
        await session.recording.stopRecording(),
        session.reservation,
      );
    } finally {
      // Awaited, so that the recorder never appears idle without its new take.
      await runtime.queryClient.invalidateQueries({ queryKey: [UNSAVED_TAKES_QUERY_KEY] });
      recordingStore.setState({ phase: 'idle', durationMs: 0, levelsDb: [] });
    }
  });
}
