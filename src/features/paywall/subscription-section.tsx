import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { getSubscriptionStatus } from '@/application/plan/entitlement-store';
import { useRuntime } from '@/application/runtime/runtime';
import { convertToLocalDateTime } from '@/domain/local-time';
import { Icon } from '@/shared/components/icon';
import { ListRow } from '@/shared/components/list-row';
import { RowGroup } from '@/shared/components/row-group';
import { Section } from '@/shared/components/section';
import { Text } from '@/shared/components/text';
import { formatDate } from '@/shared/format/date-format';
import { useColors } from '@/shared/theme/theme';

import { openPaywall } from './open-paywall';
import { useManageSubscription } from './use-manage-subscription';
import { useRestore } from './use-restore';

function FreeRow(): ReactNode {
  return (
    <ListRow
      icon="premium"
      label="Free"
      accessory={
        <Text variant="bodyStrong" color="accent" maxFontSizeMultiplier={1.3}>
          See Premium
        </Text>
      }
      onPress={() => openPaywall()}
    />
  );
}

function PremiumRow(): ReactNode {
  const { clock, entitlementStore } = useRuntime();
  const expiresAt = useStore(entitlementStore, (state) => state.entitlement?.expiresAt);
  const expiryDate = expiresAt && convertToLocalDateTime(Date.parse(expiresAt), clock).date;
  return (
    <ListRow
      icon="premium"
      label="Premium"
      value="Active"
      // The entitlement does not say whether the subscription will renew.
      description={expiryDate ? `Paid until ${formatDate(expiryDate, 'longDate')}` : undefined}
    />
  );
}

function LapsedRows(): ReactNode {
  return (
    <>
      <ListRow icon="leaf" label="Free" description="Premium ended. Nothing was deleted." />
      <ListRow icon="premium" label="See Premium" onPress={() => openPaywall()} />
    </>
  );
}

export function SubscriptionSection(): ReactNode {
  const colors = useColors();
  const status = useStore(useRuntime().entitlementStore, getSubscriptionStatus);
  const { isRestoring, restorePurchases } = useRestore();
  const manageSubscription = useManageSubscription();
  return (
    <Section title="Subscription">
      <RowGroup>
        {status === 'free' && <FreeRow />}
        {status === 'premium' && <PremiumRow />}
        {status === 'lapsed' && <LapsedRows />}
        {status !== 'free' && (
          <ListRow
            role="link"
            icon="settings"
            label="Manage subscription"
            accessory={<Icon name="openExternal" size={20} color="textMuted" />}
            onPress={manageSubscription}
          />
        )}
        <ListRow
          icon="history"
          label="Restore purchases"
          aria-busy={isRestoring}
          disabled={isRestoring}
          accessory={isRestoring && <ActivityIndicator aria-hidden color={colors.accent} />}
          onPress={restorePurchases}
        />
      </RowGroup>
    </Section>
  );
}
