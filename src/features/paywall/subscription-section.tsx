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
import { formatDate } from '@/shared/format/date-format';
import { useColors } from '@/shared/theme/theme';

import { openPaywall } from './open-paywall';
import { useManageSubscription } from './use-manage-subscription';
import { useRestore } from './use-restore';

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

export function SubscriptionSection(): ReactNode {
  const colors = useColors();
  const status = useStore(useRuntime().entitlementStore, getSubscriptionStatus);
  const { isRestoring, restorePurchases } = useRestore();
  const manageSubscription = useManageSubscription();
  return (
    <Section title="Subscription">
      <RowGroup>
        {status === 'premium' ? (
          <PremiumRow />
        ) : (
          <ListRow
            icon="premium"
            label="Free"
            value="See Premium"
            description={status === 'lapsed' ? 'Premium ended. Nothing was deleted.' : undefined}
            onPress={() => openPaywall()}
          />
        )}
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
