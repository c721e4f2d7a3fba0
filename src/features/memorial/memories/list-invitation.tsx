import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components/text';
import { Sprig } from '@/shared/illustrations/sprig';
import { SPACING } from '@/shared/theme/metrics';

/** An empty state that fits under a tall header. `children` are its actions. */
export function ListInvitation({
  message,
  children,
}: PropsWithChildren<{ message: string }>): ReactNode {
  return (
    <View style={styles.container}>
      <Sprig height={96} hasBlossoms />
      <Text variant="quote" color="textSecondary" align="center" maxFontSizeMultiplier={1.6}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xxl,
    paddingTop: SPACING.xl,
  },
});
