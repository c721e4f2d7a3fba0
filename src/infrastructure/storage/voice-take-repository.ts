import {
  type TakeReservation,
  takeReservationSchema,
  type VoiceTake,
  voiceTakeSchema,
} from '@/domain/voice-take';

import { type KeyValueStore, listStoredValues, writeStoredValue } from './key-value-store';

const VOICE_TAKE_KEY_PREFIX = 'voice-take:';

/** The key holds a reservation until the take replaces it. Neither parses as the other. */
export function getVoiceTakeKey(id: string): string {
  return VOICE_TAKE_KEY_PREFIX + id;
}

export function listTakeReservations(store: KeyValueStore): Promise<TakeReservation[]> {
  return listStoredValues(store, VOICE_TAKE_KEY_PREFIX, takeReservationSchema);
}

export function writeTakeReservation(
  store: KeyValueStore,
  reservation: TakeReservation,
): Promise<void> {
  return writeStoredValue(store, getVoiceTakeKey(reservation.id), reservation);
}

/** Lists the takes of every loved one, in no defined order. */
export function listVoiceTakes(store: KeyValueStore): Promise<VoiceTake[]> {
  return listStoredValues(store, VOICE_TAKE_KEY_PREFIX, voiceTakeSchema);
}

export function writeVoiceTake(store: KeyValueStore, take: VoiceTake): Promise<void> {
  return writeStoredValue(store, getVoiceTakeKey(take.id), take);
}

export function deleteVoiceTake(store: KeyValueStore, id: string): Promise<void> {
  return store.removeItem(getVoiceTakeKey(id));
}
