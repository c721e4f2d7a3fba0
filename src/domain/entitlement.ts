import { z } from 'zod';

import { type Timestamp, timestampSchema } from './local-time';

export const entitlementSchema = z.object({
  premium: z.boolean(),
  /**
   * With `premium`: the end of the paid period, or `null` when the store reports no future date.
   * Without it: when an earlier subscription ended, or `null` when none is known.
   */
  expiresAt: timestampSchema.nullable(),
  checkedAt: timestampSchema,
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export type SubscriptionStatus = 'free' | 'premium' | 'lapsed';

export function isEntitlementActive(entitlement: Entitlement | null, now: Timestamp): boolean {
  if (!entitlement?.premium) return false;
  return entitlement.expiresAt === null || entitlement.expiresAt > now;
}

/** Returns whether `entitlement` records a current or an earlier subscription. */
export function hasSubscribed(entitlement: Entitlement | null): boolean {
  return entitlement !== null && (entitlement.premium || entitlement.expiresAt !== null);
}

/**
 * Returns the entitlement to cache after the store reports `reported`. Both stores report a lapse
 * as no subscription, so only `cached` distinguishes it from the free plan.
 */
export function mergeEntitlement(cached: Entitlement | null, reported: Entitlement): Entitlement {
  if (reported.premium || !hasSubscribed(cached)) return reported;
  const { checkedAt } = reported;
  const expiresAt = cached?.expiresAt ?? checkedAt;
  // A refund ends a subscription before its expiry date.
  return { ...reported, expiresAt: expiresAt < checkedAt ? expiresAt : checkedAt };
}
