import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PREMIUM_FEATURES } from '@/domain/plan-access';

import { BenefitList } from './benefit-list';
import { PaywallPage } from './paywall-page';

export function PaywallScreen(): ReactNode {
  const params = useLocalSearchParams<{ feature?: string }>();
  const leadingFeature = PREMIUM_FEATURES.find((feature) => feature === params.feature);
  return (
    <PaywallPage title="Room for all of it">
      <BenefitList leadingFeature={leadingFeature} />
    </PaywallPage>
  );
}
