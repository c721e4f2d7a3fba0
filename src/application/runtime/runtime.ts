import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { DateStore } from '@/application/date/date-store';
import type { LockStore } from '@/application/lock/lock-store';
import type { EntitlementStore } from '@/application/plan/entitlement-store';
import type { SettingsStore } from '@/application/settings/settings-store';
import type { SqlDatabase } from '@/infrastructure/database/sql-database';

import type { Services } from './services';

/** The services plus the state that startup loads. Every operation takes it as its first argument. */
export interface Runtime extends Services {
  database: SqlDatabase;
  dateStore: DateStore;
  entitlementStore: EntitlementStore;
  lockStore: LockStore;
  queryClient: QueryClient;
  settingsStore: SettingsStore;
  /** Unmounts every screen, closes the database and runs startup again. */
  restartApp: () => void;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires an AppRoot ancestor');
  return runtime;
}
