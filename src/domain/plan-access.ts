import { AppError } from './app-error';
import { type CalendarDate, getTrailingRange } from './calendar-date';

export const FREE_MONTHLY_ENTRY_LIMIT = 20;
export const FREE_HISTORY_DAY_COUNT = 30;

/** `media` covers adding and editing photos, voice notes and albums, not viewing or deleting. */
export const PREMIUM_FEATURES = ['entries', 'media', 'history', 'summary', 'programs'] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];

export interface PlanAccess {
  isPremium: boolean;
  /** `null` means unlimited. */
  monthlyEntryLimit: number | null;
  /** `null` means the whole history. */
  earliestVisibleDate: CalendarDate | null;
  lockedFeatures: readonly PremiumFeature[];
}

/** The plan table. A lapsed subscription has the same access as the free plan. */
export function getPlanAccess(isPremium: boolean, currentDate: CalendarDate): PlanAccess {
  if (isPremium) {
    return { isPremium, monthlyEntryLimit: null, earliestVisibleDate: null, lockedFeatures: [] };
  }
  return {
    isPremium,
    monthlyEntryLimit: FREE_MONTHLY_ENTRY_LIMIT,
    earliestVisibleDate: getTrailingRange(currentDate, FREE_HISTORY_DAY_COUNT).startDate,
    lockedFeatures: PREMIUM_FEATURES,
  };
}

export function isFeatureLocked(access: PlanAccess, feature: PremiumFeature): boolean {
  return access.lockedFeatures.includes(feature);
}

export function assertFeatureUnlocked(access: PlanAccess, feature: PremiumFeature): void {
  if (isFeatureLocked(access, feature)) {
    throw new AppError('PremiumRequired', `feature "${feature}" requires an active entitlement`);
  }
}

export function isDateVisible(access: PlanAccess, date: CalendarDate): boolean {
  return access.earliestVisibleDate === null || date >= access.earliestVisibleDate;
}

/** Returns `null` when the plan has no monthly limit. */
export function getRemainingEntryCount(access: PlanAccess, monthEntryCount: number): number | null {
  if (access.monthlyEntryLimit === null) return null;
  return Math.max(0, access.monthlyEntryLimit - monthEntryCount);
}
