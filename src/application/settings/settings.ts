import { useStore } from 'zustand';

import { type Runtime, useRuntime } from '@/application/runtime/runtime';
import type { Settings } from '@/domain/settings';

import type { SettingsUpdate } from './settings-store';

export function getSettings({ settingsStore }: Runtime): Settings {
  return settingsStore.getState().settings;
}

export function updateSettings({ settingsStore }: Runtime, update: SettingsUpdate): Promise<void> {
  return settingsStore.getState().updateSettings(update);
}

export function useSettings(): Settings {
  return useStore(useRuntime().settingsStore, (state) => state.settings);
}
