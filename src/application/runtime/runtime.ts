import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { DateStore } from '@/application/date/date-store';
import type { LockStore } from '@/application/lock/lock-store';
import type { EntitlementStore } from '@/application/plan/entitlement-store';
import type { SettingsStore } from '@/application/settings/settings-store';
import type { PlaybackStore } from '@/application/voice/playback-store';
import type { RecordingStore } from '@/application/voice/recording-store';
import type { SqlDatabase } from '@/infrastructure/database/sql-database';

import type { Services } from './services';

export interface StartupOptions {
  /** Deletes all stored data before anything is read. */
  shouldErase?: boolean;
}

/** The services plus the state that startup loads. Every operation takes it as its first argument. */
export interface Runtime extends Services {
  database: SqlDatabase;
  dateStore: DateStore;
  entitlementStore: EntitlementStore;
  lockStore: LockStore;
  playbackStore: PlaybackStore;
  queryClient: QueryClient;
  recordingStore: RecordingStore;
  settingsStore: SettingsStore;
  /** Unmounts every screen, closes the database and runs startup again. */
  restartApp: (options?: StartupOptions) => void;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires an AppRoot ancestor');
  return runtime;
}
