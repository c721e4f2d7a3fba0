import type { ReactNode } from 'react';

import { SubscriptionSection } from '@/features/paywall/subscription-section';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';

export function SettingsScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <SubscriptionSection />
    </Screen>
  );
}
