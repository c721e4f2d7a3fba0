import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import type { PremiumFeature } from '@/domain/plan-access';

interface PaywallOptions {
  /** Set after a blocked Save, so that the Paywall says that the words are kept. */
  isDraftKept?: boolean;
}

/** Opens the Paywall, led by the `feature` that the writer tried to use. */
export function openPaywall(feature?: PremiumFeature, { isDraftKept }: PaywallOptions = {}): void {
  // The editor stays mounted below the Paywall, and its keyboard would cover Subscribe.
  Keyboard.dismiss();
  router.navigate({
    pathname: '/paywall',
    params: { feature, isDraftKept: isDraftKept ? 'true' : undefined },
  });
}
