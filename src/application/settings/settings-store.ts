import { createStore, type StoreApi } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { KeyValueStore } from '@/infrastructure/storage/key-value-store';
import { readSettings, writeSettings } from '@/infrastructure/storage/settings-repository';
import { createTaskQueue } from '@/shared/async/task-queue';

export type SettingsUpdate = Partial<Settings> | ((settings: Settings) => Partial<Settings>);

interface SettingsState {
  settings: Settings;
  wasMissingAtLaunch: boolean;
  /** True from finding an invalid or lost value until `resetSettings`. Nothing is written. */
  isCorrupt: boolean;
  /** Changes `settings` only after the write has succeeded. */
  updateSettings: (update: SettingsUpdate) => Promise<void>;
  /** Stores the defaults, which turn the lock off. Call it only after an unlock. */
  resetSettings: () => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

/** A corrupt value is not a first run, and the lock may have been on. */
export const CORRUPT_SETTINGS_FALLBACK: Settings = {
  ...DEFAULT_SETTINGS,
  lockEnabled: true,
  onboardingCompleted: true,
};

export async function loadSettingsStore(keyValueStore: KeyValueStore): Promise<SettingsStore> {
  const { status, value } = await readSettings(keyValueStore);
  const isCorrupt = status === 'corrupt';
  const enqueueTask = createTaskQueue();
  return createStore((setState, getState) => ({
    settings: value ?? (isCorrupt ? CORRUPT_SETTINGS_FALLBACK : DEFAULT_SETTINGS),
    wasMissingAtLaunch: status === 'missing',
    isCorrupt,

    updateSettings: (update) =>
      enqueueTask(async () => {
        const previous = getState().settings;
        const settings = {
          ...previous,
          ...(typeof update === 'function' ? update(previous) : update),
        };
        if (!getState().isCorrupt) await writeSettings(keyValueStore, settings);
        setState({ settings });
      }),

    resetSettings() {
      setState({ isCorrupt: false });
      return getState().updateSettings({ ...DEFAULT_SETTINGS, onboardingCompleted: true });
    },
  }));
}
