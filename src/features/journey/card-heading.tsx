import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';

interface CardHeadingProps {
  title: string;
  /** A short figure at the right of `title`. */
  detail?: string;
  description?: string;
}

export function CardHeading({ title, detail, description }: CardHeadingProps): ReactNode {
  return (
    <View>
      <View style={styles.titleRow}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="mono" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
      {description !== undefined && (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { maxWidth: '100%' },
});
