import { createStore, type StoreApi } from 'zustand';

import type { TakeReservation, VoiceTake } from '@/domain/voice-take';
import type { Recording } from '@/infrastructure/audio/audio-recorder';
import { createTaskQueue, type EnqueueTask } from '@/shared/async/task-queue';

export type RecorderPhase = 'idle' | 'starting' | 'recording' | 'paused' | 'stopping';

interface RecordingState {
  phase: RecorderPhase;
  /** Set while `phase` is `recording` or `paused`. */
  session: { recording: Recording; reservation: TakeReservation } | null;
  durationMs: number;
  /** The latest input levels in dBFS, oldest first. */
  levelsDb: number[];
  /** Takes whose record could not be written. The next launch recovers them. */
  unwrittenTakes: VoiceTake[];
  /** Serializes starts and stops, so a stop during a start applies to that recording. */
  enqueueTask: EnqueueTask;
}

export type RecordingStore = StoreApi<RecordingState>;

export function createRecordingStore(): RecordingStore {
  return createStore<RecordingState>(() => ({
    phase: 'idle',
    session: null,
    durationMs: 0,
    levelsDb: [],
    unwrittenTakes: [],
    enqueueTask: createTaskQueue(),
  }));
}
