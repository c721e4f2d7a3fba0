import { useStore } from 'zustand';

import { useCurrentDate } from '@/application/date/use-current-date';
import { type Runtime, useRuntime } from '@/application/runtime/runtime';
import { getPlanAccess, type PlanAccess } from '@/domain/plan-access';
import { getCurrentDate } from '@/infrastructure/platform/clock';

export function getCurrentPlanAccess({ clock, entitlementStore }: Runtime): PlanAccess {
  return getPlanAccess(entitlementStore.getState().isPremium, getCurrentDate(clock));
}

export function usePlanAccess(): PlanAccess {
  const isPremium = useStore(useRuntime().entitlementStore, (state) => state.isPremium);
  return getPlanAccess(isPremium, useCurrentDate());
}
