import { QueryClient } from '@tanstack/react-query';

import { createDateStore } from '@/application/date/date-store';
import { eraseStoredData, isErasePending } from '@/application/erase/erase-stored-data';
import { createLockStore } from '@/application/lock/lock-store';
import { loadEntitlementStore } from '@/application/plan/entitlement-store';
import { recoverInterruptedTasks } from '@/application/recovery/recover-interrupted-tasks';
import { detectLostSettings } from '@/application/settings/detect-lost-settings';
import { loadSettingsStore } from '@/application/settings/settings-store';
import { createPlaybackStore } from '@/application/voice/playback-store';
import { createRecordingStore } from '@/application/voice/recording-store';
import { initializeDatabase } from '@/infrastructure/database/initialize-database';

import type { Runtime, StartupOptions } from './runtime';
import type { Services } from './services';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A failed read throws to the error boundary, so that it never looks like an empty journal.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, throwOnError: true },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Rejects if any read fails. The database opens last, so a failed read is followed by no write. */
export async function startRuntime(
  services: Services,
  restartApp: Runtime['restartApp'],
  { shouldErase }: StartupOptions = {},
): Promise<Runtime> {
  if (shouldErase || (await isErasePending(services.keyValueStore))) {
    await eraseStoredData(services);
  }
  const [settingsStore, entitlementStore] = await Promise.all([
    loadSettingsStore(services.keyValueStore),
    loadEntitlementStore(services),
  ]);
  const database = await initializeDatabase(await services.openSqlConnection());
  const runtime: Runtime = {
    ...services,
    database,
    dateStore: createDateStore(services.clock),
    entitlementStore,
    lockStore: createLockStore(settingsStore.getState().settings.lockEnabled),
    playbackStore: createPlaybackStore(services),
    queryClient: createQueryClient(),
    recordingStore: createRecordingStore(),
    settingsStore,
    restartApp,
  };
  await recoverInterruptedTasks(runtime);
  await detectLostSettings(runtime);
  return runtime;
}

export async function stopRuntime({ database, queryClient }: Runtime): Promise<void> {
  await database.closeConnection();
  queryClient.clear();
}
