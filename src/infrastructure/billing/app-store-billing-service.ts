import { AppError } from '@/domain/app-error';
import type { Entitlement } from '@/domain/entitlement';
import { type Clock, getCurrentTimestamp } from '@/infrastructure/platform/clock';

import type { BillingService, PurchaseResult, SubscriptionPlan } from './billing-service';
import {
  addPurchasesListener,
  rethrowStoreError,
  type StoreBillingModule,
} from './store-billing-module';
import { getAppStoreProductId, PLAN_IDS } from './store-products';

interface StoreKitProduct {
  id: string;
  displayPrice: string;
  periodUnit: SubscriptionPlan['period']['unit'];
  periodCount: number;
}

interface StoreKitTransaction {
  productId: string;
  /** Whether StoreKit validated the App Store's signature. */
  isVerified: boolean;
  expiresAtMs?: number;
}

type StoreKitPurchaseResult =
  | { status: 'success'; transaction: StoreKitTransaction }
  | { status: 'pending' | 'userCancelled' | 'unknown' };

/** Implemented by StoreBillingModule.swift, which also finishes each verified transaction. */
export interface StoreKitModule extends StoreBillingModule {
  /** Omits unknown ids, and returns the products in no particular order. */
  getProducts(productIds: string[]): Promise<StoreKitProduct[]>;
  purchaseProduct(productId: string): Promise<StoreKitPurchaseResult>;
  /** Includes subscriptions in a grace period; omits expired, refunded and revoked ones. */
  getCurrentEntitlements(): Promise<StoreKitTransaction[]>;
  /** Shows the App Store's sign-in prompt. */
  syncTransactions(): Promise<void>;
}

const PRODUCT_IDS = PLAN_IDS.map(getAppStoreProductId);

export function createAppStoreBillingService(store: StoreKitModule, clock: Clock): BillingService {
  function createEntitlement(transactions: StoreKitTransaction[]): Entitlement {
    const subscriptions = transactions.filter(
      ({ isVerified, productId }) => isVerified && PRODUCT_IDS.includes(productId),
    );
    const latestExpiryMs = Math.max(0, ...subscriptions.map(({ expiresAtMs = 0 }) => expiresAtMs));
    return {
      premium: subscriptions.length > 0,
      // In a grace period the subscription is active although its expiry date has passed.
      expiresAt:
        latestExpiryMs > clock.getEpochMs() ? new Date(latestExpiryMs).toISOString() : null,
      checkedAt: getCurrentTimestamp(clock),
    };
  }

  async function getPlans(): Promise<SubscriptionPlan[]> {
    const products = await store.getProducts(PRODUCT_IDS).catch(rethrowStoreError);
    return PLAN_IDS.flatMap((planId) => {
      const product = products.find(({ id }) => id === getAppStoreProductId(planId));
      if (!product) return [];
      const period = { unit: product.periodUnit, count: product.periodCount };
      return { id: planId, localizedPrice: product.displayPrice, period };
    });
  }

  async function getEntitlement(): Promise<Entitlement> {
    return createEntitlement(await store.getCurrentEntitlements().catch(rethrowStoreError));
  }

  async function confirmPurchase(transaction: StoreKitTransaction): Promise<Entitlement> {
    // A verified, unexpired transaction is sufficient. StoreKit can also return an expired one,
    // and only the current entitlements distinguish a grace period from a lapse.
    const purchased = createEntitlement([transaction]);
    const entitlement = purchased.expiresAt === null ? await getEntitlement() : purchased;
    if (entitlement.premium) return entitlement;
    throw new AppError(
      'Unknown',
      `Transaction of ${transaction.productId} is unverified or expired`,
    );
  }

  async function purchase(planId: string): Promise<PurchaseResult> {
    const productId = getAppStoreProductId(planId);
    const result = await store.purchaseProduct(productId).catch(rethrowStoreError);
    switch (result.status) {
      case 'success':
        return { status: 'purchased', entitlement: await confirmPurchase(result.transaction) };
      case 'pending':
        return { status: 'pending' };
      case 'userCancelled':
        throw new AppError('Cancelled', `Purchase of ${productId} was cancelled`);
      case 'unknown':
        throw new AppError('Unknown', `Purchase of ${productId} returned an unknown result`);
    }
  }

  async function restore(): Promise<Entitlement> {
    await store.syncTransactions().catch(rethrowStoreError);
    return getEntitlement();
  }

  return {
    getPlans,
    purchase,
    restore,
    getEntitlement,
    addChangeListener: (listener) => addPurchasesListener(store, listener),
  };
}
