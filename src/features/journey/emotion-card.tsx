import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { EmotionCount } from '@/domain/statistics';
import { formatCount, formatNumber } from '@/domain/text';
import { Card } from '@/shared/components/card';
import { Text } from '@/shared/components/text';
import { RADIUS, SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { CardHeading } from './card-heading';

export function EmotionCard({
  emotionCounts,
}: {
  emotionCounts: readonly EmotionCount[];
}): ReactNode {
  const styles = useStyles();
  const isEmpty = emotionCounts.length === 0;
  return (
    <Card>
      <CardHeading
        title="Feelings that came up"
        description={isEmpty ? 'If you add feelings to a check-in, they show here.' : undefined}
      />
      {!isEmpty && (
        <View role="list" style={styles.list}>
          {emotionCounts.map(({ emotion, count }) => (
            <View
              key={emotion}
              accessible
              role="listitem"
              aria-label={`${emotion}, ${formatCount(count, 'day')}`}
              style={styles.pill}
            >
              <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.6}>
                {emotion}
              </Text>
              <Text variant="mono" color="accent">
                {formatNumber(count)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
}));
