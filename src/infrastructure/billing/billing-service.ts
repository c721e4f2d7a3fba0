import type { Entitlement } from '@/domain/entitlement';

export interface SubscriptionPlan {
  id: string;
  /** Formatted by the store in the account's currency. */
  localizedPrice: string;
  period: { unit: 'day' | 'week' | 'month' | 'year'; count: number };
}

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'pending' };

export interface BillingService {
  /** Rejects with the error code `Offline` when the store is unreachable. */
  getPlans(): Promise<SubscriptionPlan[]>;
  /** Rejects with the error code `Cancelled` when the buyer closes the store's sheet. */
  purchase(planId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Reports changes made outside the app. Returns a function that removes `listener`. */
  addChangeListener(listener: () => void): () => void;
}
