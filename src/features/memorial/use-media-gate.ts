import { usePlanAccess } from '@/application/plan/plan-access';
import { isFeatureLocked } from '@/domain/plan-access';
import { openPaywall } from '@/features/paywall/open-paywall';
import type { SheetAction } from '@/shared/components/action-sheet';

/** Returns a function that redirects an action to the Paywall while the plan locks `media`. */
export function useMediaGate(): (action: SheetAction) => SheetAction {
  const isLocked = isFeatureLocked(usePlanAccess(), 'media');
  return (action) =>
    isLocked ? { ...action, value: 'Premium', onPress: () => openPaywall('media') } : action;
}
