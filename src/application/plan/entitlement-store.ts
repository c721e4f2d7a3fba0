import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/application/runtime/services';
import {
  type Entitlement,
  hasSubscribed,
  isEntitlementActive,
  mergeEntitlement,
  type SubscriptionStatus,
} from '@/domain/entitlement';
import type { PurchaseResult } from '@/infrastructure/billing/billing-service';
import { getCurrentTimestamp } from '@/infrastructure/platform/clock';
import {
  readCachedEntitlement,
  writeCachedEntitlement,
} from '@/infrastructure/storage/entitlement-cache';

interface EntitlementState {
  entitlement: Entitlement | null;
  isPremium: boolean;
  /** Never rejects. Without an answer, the cached entitlement holds until it expires. */
  refreshEntitlement: () => Promise<void>;
  /** A rejection leaves the entitlement unchanged. */
  purchasePlan: (planId: string) => Promise<PurchaseResult['status']>;
  /** Resolves to whether the store has an active subscription. A rejection changes nothing. */
  restorePurchases: () => Promise<boolean>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function getSubscriptionStatus(state: EntitlementState): SubscriptionStatus {
  if (state.isPremium) return 'premium';
  return hasSubscribed(state.entitlement) ? 'lapsed' : 'free';
}

/** Reads only the cache, so that launch does not wait for the app store. */
export async function loadEntitlementStore({
  billing,
  clock,
  keyValueStore,
}: Services): Promise<EntitlementStore> {
  const cachedEntitlement = await readCachedEntitlement(keyValueStore);
  const isActive = (entitlement: Entitlement | null): boolean =>
    isEntitlementActive(entitlement, getCurrentTimestamp(clock));
  // Sequence numbers order the answers. A refresh takes its number when it starts, and a purchase
  // or restore when it ends, so a slow refresh cannot undo either.
  let latestSequence = 0;
  let appliedSequence = 0;
  const getNextSequence = (): number => (latestSequence += 1);

  return createStore((setState, getState) => {
    async function applyEntitlement(reported: Entitlement, sequence: number): Promise<void> {
      if (sequence < appliedSequence) return;
      appliedSequence = sequence;
      const entitlement = mergeEntitlement(getState().entitlement, reported);
      setState({ entitlement, isPremium: entitlement.premium });
      // A failed cache write must not fail a purchase; the next refresh repeats it.
      await writeCachedEntitlement(keyValueStore, entitlement).catch(() => undefined);
    }

    return {
      entitlement: cachedEntitlement,
      isPremium: isActive(cachedEntitlement),

      async refreshEntitlement() {
        const sequence = getNextSequence();
        const reported = await billing.getEntitlement().catch(() => null);
        if (reported) await applyEntitlement(reported, sequence);
        else setState({ isPremium: isActive(getState().entitlement) });
      },

      async purchasePlan(planId) {
        const result = await billing.purchase(planId);
        if (result.status === 'purchased') {
          await applyEntitlement(result.entitlement, getNextSequence());
        }
        return result.status;
      },

      async restorePurchases() {
        const reported = await billing.restore();
        await applyEntitlement(reported, getNextSequence());
        return reported.premium;
      },
    };
  });
}
