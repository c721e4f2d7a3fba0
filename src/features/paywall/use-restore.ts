import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '@/application/runtime/runtime';
import { STORE_NAME } from '@/infrastructure/billing/store-products';
import { useOverlay } from '@/shared/overlay/overlay-context';

import { getRetryMessage, OFFLINE_RETRY_MESSAGE } from './billing-messages';
import { useIsConnected } from './use-is-connected';

interface Restore {
  isRestoring: boolean;
  restorePurchases: () => void;
}

export function useRestore(): Restore {
  const { entitlementStore } = useRuntime();
  const { showDialog, showToast } = useOverlay();
  const isConnected = useIsConnected();
  const mutation = useMutation({ mutationFn: entitlementStore.getState().restorePurchases });

  function showResult(isPremium: boolean): void {
    if (isPremium) return showToast('Premium is restored');
    // Offline, Google Play answers from a cache that can lack the subscription.
    if (!isConnected) return showFailure(OFFLINE_RETRY_MESSAGE);
    showDialog({
      icon: 'history',
      title: 'Nothing to restore',
      message: `This store account has no active subscription. If you subscribed with another one, sign in to ${STORE_NAME} with it and try again.`,
      dismissLabel: 'OK',
    });
  }

  function showFailure(message: string): void {
    showDialog({
      icon: 'info',
      title: 'Restore didn’t finish',
      message,
      actions: [{ label: 'Try again', onPress: restorePurchases }],
      dismissLabel: 'Not now',
    });
  }

  function restorePurchases(): void {
    // These callbacks do not run after unmount, so no late dialog opens over another screen.
    mutation.mutate(undefined, {
      onSuccess: showResult,
      onError: (error) => showFailure(getRetryMessage(error)),
    });
  }

  return { isRestoring: mutation.isPending, restorePurchases };
}
