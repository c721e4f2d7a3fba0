import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/shared/theme/metrics';

import { Text } from './text';

interface CardHeaderProps {
  badge: ReactNode;
  eyebrow: string;
  title: string;
}

/** `children` is a `MenuButton`. It shares the eyebrow's row, so the title keeps its width. */
export function CardHeader({
  badge,
  eyebrow,
  title,
  children,
}: PropsWithChildren<CardHeaderProps>): ReactNode {
  return (
    <View style={styles.header}>
      {badge}
      <View style={styles.titles}>
        <View style={styles.eyebrowRow}>
          <Text variant="mono" color="highlightText" style={styles.eyebrow}>
            {eyebrow}
          </Text>
          {children}
        </View>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.md },
  titles: { flex: 1, gap: SPACING.xs },
  // The menu's touch target overlaps the title.
  eyebrowRow: { flexDirection: 'row', zIndex: 1 },
  eyebrow: { flex: 1 },
});
