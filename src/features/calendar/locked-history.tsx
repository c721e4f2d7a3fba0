import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FREE_HISTORY_DAY_COUNT } from '@/domain/plan-access';
import { openPaywall } from '@/features/paywall/open-paywall';
import { Button } from '@/shared/components/button';
import { IconBadge } from '@/shared/components/icon-badge';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';

/** Explains the free plan's window and leads to the Paywall. */
export function LockedHistory({ title }: { title: string }): ReactNode {
  return (
    <View style={styles.container}>
      <IconBadge icon="lock" tone="highlight" />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          Everything before the last {FREE_HISTORY_DAY_COUNT} days is safe on this phone. Premium
          opens it.
        </Text>
      </View>
      <Button label="See Premium" style={styles.button} onPress={() => openPaywall('history')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.lg },
  texts: { width: '100%', maxWidth: 290, gap: SPACING.xs },
  button: { minWidth: 170 },
});
