import { type Settings, settingsSchema } from '@/domain/settings';

import {
  type KeyValueStore,
  readStoredValue,
  type StoredValue,
  writeStoredValue,
} from './key-value-store';

export const SETTINGS_KEY = 'settings';

export function readSettings(store: KeyValueStore): Promise<StoredValue<Settings>> {
  return readStoredValue(store, SETTINGS_KEY, settingsSchema);
}

export function writeSettings(store: KeyValueStore, settings: Settings): Promise<void> {
  return writeStoredValue(store, SETTINGS_KEY, settings);
}
