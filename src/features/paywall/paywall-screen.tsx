import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { usePlanAccess } from '@/application/plan/plan-access';
import { PREMIUM_FEATURES } from '@/domain/plan-access';
import { Notice } from '@/shared/components/notice';
import { navigateBack } from '@/shared/navigation/navigate-back';
import { useOverlay } from '@/shared/overlay/overlay-context';

import { BenefitList } from './benefit-list';
import { BENEFITS } from './benefits';
import { PaywallPage } from './paywall-page';
import { PurchaseForm } from './purchase-form';
import { SubscribedPage } from './subscribed-page';

export function PaywallScreen(): ReactNode {
  const params = useLocalSearchParams<{ feature?: string; isDraftKept?: string }>();
  const leadingFeature = PREMIUM_FEATURES.find((feature) => feature === params.feature);
  const isDraftKept = params.isDraftKept === 'true';
  const { isPremium } = usePlanAccess();
  const isFocused = useIsFocused();
  const { showToast } = useOverlay();

  const shouldReturnToEditor = isDraftKept && isPremium && isFocused;
  useEffect(() => {
    if (!shouldReturnToEditor) return;
    showToast('Premium is active. You can save now.');
    navigateBack();
  }, [shouldReturnToEditor, showToast]);

  if (isPremium) return <SubscribedPage leadingFeature={leadingFeature} />;
  return (
    <PaywallPage title={leadingFeature ? BENEFITS[leadingFeature].title : 'Room for all of it'}>
      {isDraftKept && (
        <Notice
          icon="draft"
          title="Your words are kept as a draft"
          message="You can save the draft for free next month."
        />
      )}
      <BenefitList leadingFeature={leadingFeature} />
      <PurchaseForm />
    </PaywallPage>
  );
}
