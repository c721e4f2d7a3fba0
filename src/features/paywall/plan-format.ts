import type { SubscriptionPlan } from '@/infrastructure/billing/billing-service';

const PLAN_NAMES = { day: 'Daily', week: 'Weekly', month: 'Monthly', year: 'Yearly' };

export function formatPlanName({ period: { unit, count } }: SubscriptionPlan): string {
  return count === 1 ? PLAN_NAMES[unit] : `${count} ${unit}s`;
}

export function formatPlanPrice({ localizedPrice, period }: SubscriptionPlan): string {
  const { unit, count } = period;
  return count === 1 ? `${localizedPrice} a ${unit}` : `${localizedPrice} every ${count} ${unit}s`;
}
