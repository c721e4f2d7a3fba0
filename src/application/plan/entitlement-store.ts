import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/application/runtime/services';
import { type Entitlement, isEntitlementActive } from '@/domain/entitlement';
import { getCurrentTimestamp } from '@/infrastructure/platform/clock';
import {
  readCachedEntitlement,
  writeCachedEntitlement,
} from '@/infrastructure/storage/entitlement-cache';

interface EntitlementState {
  entitlement: Entitlement | null;
  isPremium: boolean;
  /** Records an answer from the app store. */
  applyEntitlement: (entitlement: Entitlement) => Promise<void>;
  /** Never rejects. Without an answer, the cached entitlement holds until it expires. */
  refreshEntitlement: () => Promise<void>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

/** Reads only the cache, so that launch does not wait for the app store. */
export async function loadEntitlementStore({
  billing,
  clock,
  keyValueStore,
}: Services): Promise<EntitlementStore> {
  const cachedEntitlement = await readCachedEntitlement(keyValueStore);
  const isActive = (entitlement: Entitlement | null): boolean =>
    isEntitlementActive(entitlement, getCurrentTimestamp(clock));
  // A refresh that a later refresh or a purchase has superseded is ignored.
  let latestRequestId = 0;

  return createStore((setState, getState) => ({
    entitlement: cachedEntitlement,
    isPremium: isActive(cachedEntitlement),

    async applyEntitlement(entitlement) {
      latestRequestId += 1;
      setState({ entitlement, isPremium: isActive(entitlement) });
      // A failed cache write must not fail a purchase; the next refresh repeats it.
      await writeCachedEntitlement(keyValueStore, entitlement).catch(() => undefined);
    },

    async refreshEntitlement() {
      latestRequestId += 1;
      const requestId = latestRequestId;
      const entitlement = await billing.getEntitlement().catch(() => null);
      if (requestId !== latestRequestId) return;
      if (entitlement) await getState().applyEntitlement(entitlement);
      else setState({ isPremium: isActive(getState().entitlement) });
    },
  }));
}
