import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/application/runtime/runtime';
import { getErrorCode } from '@/domain/app-error';
import type { SubscriptionPlan } from '@/infrastructure/billing/billing-service';

import { useIsConnected } from './use-is-connected';

type PlansState =
  { status: 'loading' } | { status: 'loaded'; plans: SubscriptionPlan[] } | UnavailablePlansState;

/** `disconnected`: the phone has no connection. `failed`: it has one, but the request failed. */
export type UnavailablePlansState =
  { status: 'disconnected' | 'empty' } | { status: 'failed'; error: unknown };

interface Plans {
  plansState: PlansState;
  reloadPlans: () => void;
}

/** Requests the plans on mount, and again when the connection returns. */
export function usePlans(): Plans {
  const { billing } = useRuntime();
  const isConnected = useIsConnected();
  const {
    data: plans,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['subscription-plans', isConnected],
    queryFn: () => billing.getPlans(),
    enabled: isConnected,
    // Prices depend on the store account, so they are not cached between visits.
    gcTime: 0,
    // The phone reports a connection slightly before requests succeed on it.
    retry: (retryCount, failure) => retryCount === 0 && getErrorCode(failure) === 'Offline',
    throwOnError: false,
  });

  function getPlansState(): PlansState {
    // A store can answer from its cache while offline, but cannot sell.
    if (!isConnected) return { status: 'disconnected' };
    if (plans?.length) return { status: 'loaded', plans };
    if (isFetching) return { status: 'loading' };
    return error ? { status: 'failed', error } : { status: 'empty' };
  }

  return { plansState: getPlansState(), reloadPlans: () => void refetch() };
}
