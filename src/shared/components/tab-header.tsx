import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/shared/theme/metrics';

import { Text } from './text';

interface TabHeaderProps {
  eyebrow: string;
  title: string;
}

/** The header of a tab. `children` are the buttons at its right. */
export function TabHeader({
  eyebrow,
  title,
  children,
}: PropsWithChildren<TabHeaderProps>): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text variant="eyebrow" color="accent" maxFontSizeMultiplier={1.2}>
          {/* A no-break space keeps the day of a date from wrapping alone. */}
          {eyebrow.replace(/ (?=\d+$)/, '\u00a0')}
        </Text>
        <Text role="heading" variant="display">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    paddingBottom: 10,
  },
  texts: { flex: 1, gap: 6 },
});
