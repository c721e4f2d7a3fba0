import { useScreenQuery } from '@/application/runtime/use-screen-query';
import type { VoiceTake } from '@/domain/voice-take';

import { listUnsavedTakes, UNSAVED_TAKES_QUERY_KEY } from './unsaved-takes';

export function useUnsavedTakes(lovedOneId: string): VoiceTake[] | undefined {
  return useScreenQuery([UNSAVED_TAKES_QUERY_KEY, lovedOneId], (runtime) =>
    listUnsavedTakes(runtime, lovedOneId),
  );
}
