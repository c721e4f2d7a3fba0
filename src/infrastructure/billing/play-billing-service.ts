import { AppError } from '@/domain/app-error';
import type { Entitlement } from '@/domain/entitlement';
import { type Clock, getCurrentTimestamp } from '@/infrastructure/platform/clock';

import type { BillingService, PurchaseResult, SubscriptionPlan } from './billing-service';
import {
  addPurchasesListener,
  getNativeErrorCode,
  rethrowStoreError,
  type StoreBillingModule,
} from './store-billing-module';
import { PLAN_IDS, PLAY_PRODUCT_ID } from './store-products';

interface PlayOffer {
  basePlanId: string;
  /** `null` for the base plan itself; set for a promotional offer. */
  offerId: string | null;
  offerToken: string;
  formattedPrice: string;
  /** An ISO 8601 duration such as `P1M`. */
  billingPeriod: string;
}

interface PlayPurchase {
  state: 'purchased' | 'pending' | 'unspecified';
  purchaseToken: string;
  isAcknowledged: boolean;
}

/** Implemented by StoreBillingModule.kt. */
export interface PlayBillingModule extends StoreBillingModule {
  queryOffers(productId: string): Promise<PlayOffer[]>;
  purchaseOffer(offerToken: string): Promise<PlayPurchase[]>;
  /** Includes subscriptions in a grace period; omits expired, paused and on-hold ones. */
  queryPurchases(productId: string): Promise<PlayPurchase[]>;
  acknowledgePurchase(purchaseToken: string): Promise<void>;
}

type Period = SubscriptionPlan['period'];

const PERIOD_UNITS: Record<string, Period['unit']> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

function parseBillingPeriod(billingPeriod: string): Period {
  const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(billingPeriod) ?? [];
  const unit = PERIOD_UNITS[designator];
  if (!unit) throw new RangeError(`billingPeriod must have one unit, received "${billingPeriod}"`);
  return { unit, count: Number(count) };
}

function findBasePlan(offers: PlayOffer[], planId: string): PlayOffer | undefined {
  return offers.find(({ basePlanId, offerId }) => basePlanId === planId && !offerId);
}

export function createPlayBillingService(store: PlayBillingModule, clock: Clock): BillingService {
  /** Acknowledges each new paid purchase and returns the entitlement that `purchases` grant. */
  async function processPurchases(purchases: PlayPurchase[]): Promise<Entitlement> {
    const paidPurchases = purchases.filter(({ state }) => state === 'purchased');
    // Google Play refunds a purchase that stays unacknowledged for three days. A failure here
    // must not withhold a paid subscription, and each later refresh retries.
    await Promise.allSettled(
      paidPurchases
        .filter(({ isAcknowledged }) => !isAcknowledged)
        .map(({ purchaseToken }) => store.acknowledgePurchase(purchaseToken)),
    );
    return {
      premium: paidPurchases.length > 0,
      // Google Play reports the expiry date only to a server.
      expiresAt: null,
      checkedAt: getCurrentTimestamp(clock),
    };
  }

  function queryOffers(): Promise<PlayOffer[]> {
    return store.queryOffers(PLAY_PRODUCT_ID).catch(rethrowStoreError);
  }

  function queryPurchases(): Promise<PlayPurchase[]> {
    return store.queryPurchases(PLAY_PRODUCT_ID).catch(rethrowStoreError);
  }

  async function getPlans(): Promise<SubscriptionPlan[]> {
    const offers = await queryOffers();
    return PLAN_IDS.flatMap((planId) => {
      const offer = findBasePlan(offers, planId);
      if (!offer) return [];
      const period = parseBillingPeriod(offer.billingPeriod);
      return { id: planId, localizedPrice: offer.formattedPrice, period };
    });
  }

  async function purchase(planId: string): Promise<PurchaseResult> {
    // Query again: stale product details can fail a purchase.
    const offer = findBasePlan(await queryOffers(), planId);
    if (!offer) throw new AppError('NotFound', `planId "${planId}" matches no base plan`);

    const purchases = await store.purchaseOffer(offer.offerToken).catch((error: unknown) => {
      if (getNativeErrorCode(error) === 'ERR_ALREADY_OWNED') return queryPurchases();
      return rethrowStoreError(error);
    });
    const entitlement = await processPurchases(purchases);
    if (entitlement.premium) return { status: 'purchased', entitlement };
    if (purchases.some(({ state }) => state === 'pending')) return { status: 'pending' };
    throw new AppError('Unknown', `Purchase of planId "${planId}" is neither paid nor pending`);
  }

  async function getEntitlement(): Promise<Entitlement> {
    return processPurchases(await queryPurchases());
  }

  return {
    getPlans,
    purchase,
    // Google Play has no restore request: the query covers the signed-in account.
    restore: getEntitlement,
    getEntitlement,
    addChangeListener: (listener) => addPurchasesListener(store, listener),
  };
}
