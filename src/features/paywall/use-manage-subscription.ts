import { openURL } from 'expo-linking';

import { getManageSubscriptionUrl, STORE_NAME } from '@/infrastructure/billing/store-products';
import { useOverlay } from '@/shared/overlay/overlay-context';

/** Returns a function that opens the store's page for changing or cancelling the subscription. */
export function useManageSubscription(): () => void {
  const { showDialog } = useOverlay();
  return () => {
    openURL(getManageSubscriptionUrl()).catch(() =>
      showDialog({
        icon: 'info',
        title: 'The store didn’t open',
        message: `Open ${STORE_NAME}, tap your profile picture and look for your subscriptions.`,
        dismissLabel: 'OK',
      }),
    );
  };
}
