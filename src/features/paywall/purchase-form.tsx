import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { STORE_NAME } from '@/infrastructure/billing/store-products';
import { Button } from '@/shared/components/button';
import { Notice } from '@/shared/components/notice';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';

import { getPurchaseErrorMessage } from './billing-messages';
import { formatPlanPrice } from './plan-format';
import { PlanOptions, PlanOptionsPlaceholder } from './plan-options';
import { UnavailablePlansNotice } from './unavailable-plans-notice';
import { usePlans } from './use-plans';
import { usePurchase } from './use-purchase';
import { useRestore } from './use-restore';

export function PurchaseForm(): ReactNode {
  const { plansState, reloadPlans } = usePlans();
  const { purchaseState, purchasePlan } = usePurchase();
  const { isRestoring, restorePurchases } = useRestore();
  const [selectedPlanId, setSelectedPlanId] = useState<string>();

  const plans = plansState.status === 'loaded' ? plansState.plans : [];
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const isPurchasing = purchaseState.status === 'purchasing';
  const canReloadPlans = plansState.status === 'failed' || plansState.status === 'empty';

  function renderPlans(): ReactNode {
    if (plansState.status === 'loading') return <PlanOptionsPlaceholder />;
    if (plansState.status !== 'loaded') return <UnavailablePlansNotice state={plansState} />;
    return (
      <PlanOptions
        plans={plans}
        selectedPlanId={selectedPlan?.id}
        disabled={isPurchasing}
        onSelect={setSelectedPlanId}
      />
    );
  }

  return (
    <>
      {renderPlans()}
      <View style={styles.actions}>
        {purchaseState.status === 'pending' && (
          <Notice
            icon="clock"
            title="Your purchase is pending"
            message="Premium starts once the payment is approved."
          />
        )}
        {purchaseState.status === 'failed' && (
          <Notice {...getPurchaseErrorMessage(purchaseState.error)} />
        )}
        {canReloadPlans ? (
          <Button label="Try again" icon="retry" onPress={reloadPlans} />
        ) : (
          <Button
            label="Subscribe"
            isBusy={isPurchasing}
            disabled={!selectedPlan || isRestoring}
            onPress={() => selectedPlan && purchasePlan(selectedPlan.id)}
          />
        )}
        <Text variant="caption" color="textMuted" align="center">
          Renews {selectedPlan ? `at ${formatPlanPrice(selectedPlan)}` : 'automatically'} until you
          cancel in {STORE_NAME}. Nothing you keep here is deleted if you do.
        </Text>
        <View style={styles.links}>
          <Button
            label="Restore"
            accessibilityHint="Restores a subscription you already have"
            tone="plain"
            isCompact
            isBusy={isRestoring}
            disabled={isPurchasing}
            onPress={restorePurchases}
          />
          <Button
            role="link"
            label="Terms"
            tone="plain"
            isCompact
            onPress={() => router.navigate('/terms')}
          />
          <Button
            role="link"
            label="Privacy"
            tone="plain"
            isCompact
            onPress={() => router.navigate('/privacy')}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets already provide the page's bottom padding.
  actions: { marginTop: 'auto', marginBottom: -SPACING.lg, gap: SPACING.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
