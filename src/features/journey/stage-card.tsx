import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { STAGE_LABELS } from '@/content/labels';
import type { StageCount } from '@/domain/statistics';
import { formatCount, formatNumber } from '@/domain/text';
import { Card } from '@/shared/components/card';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';
import { useColors } from '@/shared/theme/theme';

import { CardHeading } from './card-heading';

const BAR_HEIGHT = 10;

/** Keeps a count of 1 visible beside a large one. */
const MIN_BAR_PERCENT = 5;

function StageBar({ fraction }: { fraction: number }): ReactNode {
  const colors = useColors();
  const shape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  const percent = Math.max(MIN_BAR_PERCENT, fraction * 100);
  return (
    <Svg width="100%" height={BAR_HEIGHT}>
      <Rect {...shape} width="100%" fill={colors.surfaceMuted} />
      {fraction > 0 && (
        <Rect {...shape} testID="stage-bar" width={`${percent}%`} fill={colors.accent} />
      )}
    </Svg>
  );
}

function describeStageCounts(stageCounts: readonly StageCount[]): string {
  const descriptions = stageCounts.map(
    ({ stage, count }) => `${STAGE_LABELS[stage]}: ${formatCount(count, 'entry', 'entries')}`,
  );
  return ['Stage chart', ...descriptions].join('. ');
}

export function StageCard({ stageCounts }: { stageCounts: readonly StageCount[] }): ReactNode {
  const maxCount = Math.max(...stageCounts.map(({ count }) => count));
  return (
    <Card>
      <CardHeading
        title="Stages you named"
        description={
          maxCount > 0
            ? 'They come in any order, or not at all.'
            : 'If you tag an entry with a stage, it shows here.'
        }
      />
      {maxCount > 0 && (
        // Three columns, so that the bars start at the widest label at any font scale.
        <View
          accessible
          role="img"
          aria-label={describeStageCounts(stageCounts)}
          style={styles.chart}
        >
          <View>
            {stageCounts.map(({ stage }) => (
              <Text
                key={stage}
                color="textSecondary"
                maxFontSizeMultiplier={1.4}
                style={styles.label}
              >
                {STAGE_LABELS[stage]}
              </Text>
            ))}
          </View>
          <View style={[styles.column, styles.barColumn]}>
            {stageCounts.map(({ stage, count }) => (
              <StageBar key={stage} fraction={count / maxCount} />
            ))}
          </View>
          <View style={styles.column}>
            {stageCounts.map(({ stage, count }) => (
              <Text key={stage} variant="mono" color="textMuted" align="right">
                {formatNumber(count)}
              </Text>
            ))}
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.md },
  label: { paddingVertical: 1 },
  column: { justifyContent: 'space-around' },
  barColumn: { flex: 1 },
});
