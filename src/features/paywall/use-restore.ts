import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '@/application/runtime/runtime';
import { STORE_NAME } from '@/infrastructure/billing/store-products';
import { useOverlay } from '@/shared/overlay/overlay-context';

import { getRetryMessage } from './billing-messages';

interface Restore {
  isRestoring: boolean;
  restorePurchases: () => void;
}

export function useRestore(): Restore {
  const { entitlementStore } = useRuntime();
  const { showDialog, showToast } = useOverlay();
  const mutation = useMutation({ mutationFn: entitlementStore.getState().restorePurchases });

  function showResult(isPremium: boolean): void {
    if (isPremium) return showToast('Premium is restored');
    showDialog({
      icon: 'history',
      title: 'Nothing to restore',
      message: `This account has no active subscription. If you subscribed with another one, sign in to ${STORE_NAME} with it and try again.`,
      dismissLabel: 'OK',
    });
  }

  function showFailure(error: unknown): void {
    showDialog({
      icon: 'info',
      title: 'Restore didn’t finish',
      message: getRetryMessage(error),
      actions: [{ label: 'Try again', onPress: restorePurchases }],
      dismissLabel: 'Not now',
    });
  }

  function restorePurchases(): void {
    // These callbacks do not run after unmount, so no late dialog opens over another screen.
    mutation.mutate(undefined, { onSuccess: showResult, onError: showFailure });
  }

  return { isRestoring: mutation.isPending, restorePurchases };
}
