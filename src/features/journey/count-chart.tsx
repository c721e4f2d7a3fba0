import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { formatNumber } from '@/domain/text';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';
import { useColors } from '@/shared/theme/theme';

const BAR_HEIGHT = 10;

/** Keeps a count of 1 visible beside a large one. */
const MIN_BAR_PERCENT = 5;

function Bar({ fraction }: { fraction: number }): ReactNode {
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

interface CountChartProps {
  rows: readonly { label: string; count: number }[];
  /** The text equivalent of the chart. */
  description: string;
}

export function CountChart({ rows, description }: CountChartProps): ReactNode {
  const maxCount = Math.max(1, ...rows.map(({ count }) => count));
  return (
    // Three columns, so that the bars start at the widest label at any font scale.
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View>
        {rows.map(({ label }) => (
          <Text key={label} color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.label}>
            {label}
          </Text>
        ))}
      </View>
      <View style={[styles.column, styles.barColumn]}>
        {rows.map(({ label, count }) => (
          <Bar key={label} fraction={count / maxCount} />
        ))}
      </View>
      <View style={styles.column}>
        {rows.map(({ label, count }) => (
          <Text key={label} variant="mono" color="textMuted" align="right">
            {formatNumber(count)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.md },
  label: { paddingVertical: 1 },
  column: { justifyContent: 'space-around' },
  barColumn: { flex: 1 },
});
