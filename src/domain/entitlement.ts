import { z } from 'zod';

import { type Timestamp, timestampSchema } from './local-time';

export const entitlementSchema = z.object({
  premium: z.boolean(),
  /** `null` when the store reports no future expiry date. */
  expiresAt: timestampSchema.nullable(),
  checkedAt: timestampSchema,
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export function isEntitlementActive(entitlement: Entitlement | null, now: Timestamp): boolean {
  if (!entitlement?.premium) return false;
  return entitlement.expiresAt === null || entitlement.expiresAt > now;
}
