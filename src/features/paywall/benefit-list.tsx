import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PREMIUM_FEATURES, type PremiumFeature } from '@/domain/plan-access';
import { Icon } from '@/shared/components/icon';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';

import { BENEFITS } from './benefits';

/** Lists what Premium adds, with `leadingFeature` first and emphasized. */
export function BenefitList({ leadingFeature }: { leadingFeature?: PremiumFeature }): ReactNode {
  const otherFeatures = PREMIUM_FEATURES.filter((feature) => feature !== leadingFeature);
  const features = leadingFeature ? [leadingFeature, ...otherFeatures] : otherFeatures;
  return (
    <View role="list" style={styles.list}>
      {features.map((feature) => (
        <View key={feature} accessible role="listitem" style={styles.row}>
          <Icon name={BENEFITS[feature].icon} color="accent" />
          <Text variant={feature === leadingFeature ? 'bodyStrong' : 'body'} style={styles.label}>
            {BENEFITS[feature].label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
