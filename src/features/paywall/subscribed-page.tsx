import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PremiumFeature } from '@/domain/plan-access';
import { Button } from '@/shared/components/button';
import { Card } from '@/shared/components/card';
import { Text } from '@/shared/components/text';
import { useAnnouncement } from '@/shared/hooks/use-announcement';
import { navigateBack } from '@/shared/navigation/navigate-back';
import { SPACING } from '@/shared/theme/metrics';

import { BenefitList } from './benefit-list';
import { PaywallPage } from './paywall-page';
import { useManageSubscription } from './use-manage-subscription';

const TITLE = 'You have Premium';

export function SubscribedPage({ leadingFeature }: { leadingFeature?: PremiumFeature }): ReactNode {
  const manageSubscription = useManageSubscription();
  useAnnouncement(TITLE);
  return (
    <PaywallPage title={TITLE}>
      <Text variant="prose" color="textSecondary">
        Thank you. All of this is here whenever you want it.
      </Text>
      <Card>
        <BenefitList leadingFeature={leadingFeature} />
      </Card>
      <View style={styles.actions}>
        <Button label="Continue" onPress={navigateBack} />
        <Button role="link" label="Manage subscription" tone="plain" onPress={manageSubscription} />
      </View>
    </PaywallPage>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: 'auto', gap: SPACING.xs } });
