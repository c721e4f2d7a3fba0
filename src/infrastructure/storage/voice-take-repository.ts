import { type VoiceTake, voiceTakeSchema } from '@/domain/voice-take';

import { type KeyValueStore, listStoredValues, writeStoredValue } from './key-value-store';

const VOICE_TAKE_KEY_PREFIX = 'voice-take:';

/** Lists the takes of every loved one, in no defined order. */
export function listVoiceTakes(store: KeyValueStore): Promise<VoiceTake[]> {
  return listStoredValues(store, VOICE_TAKE_KEY_PREFIX, voiceTakeSchema);
}

export function writeVoiceTake(store: KeyValueStore, take: VoiceTake): Promise<void> {
  return writeStoredValue(store, VOICE_TAKE_KEY_PREFIX + take.id, take);
}

export function deleteVoiceTake(store: KeyValueStore, id: string): Promise<void> {
  return store.removeItem(VOICE_TAKE_KEY_PREFIX + id);
}
