import { useState } from 'react';

import { useRuntime } from '@/application/runtime/runtime';

export type PurchaseState =
  | { status: 'idle' | 'purchasing' | 'pending' | 'purchased' }
  | { status: 'failed'; error: unknown };

interface Purchase {
  purchaseState: PurchaseState;
  purchasePlan: (planId: string) => Promise<void>;
}

/** A purchase that outlives the Paywall still reaches the entitlement store. */
export function usePurchase(): Purchase {
  const { entitlementStore } = useRuntime();
  const [purchaseState, setPurchaseState] = useState<PurchaseState>({ status: 'idle' });

  async function purchasePlan(planId: string): Promise<void> {
    setPurchaseState({ status: 'purchasing' });
    try {
      setPurchaseState({ status: await entitlementStore.getState().purchasePlan(planId) });
    } catch (error) {
      setPurchaseState({ status: 'failed', error });
    }
  }

  return { purchaseState, purchasePlan };
}
