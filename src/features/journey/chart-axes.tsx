import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';

import { MOOD_SCORES } from '@/domain/mood-log';
import type { MoodSeries } from '@/domain/mood-series';
import { MoodIcon } from '@/features/mood/mood-icon';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';
import { useColors } from '@/shared/theme/theme';

import { convertPositionToOffset, PLOT_HEIGHT } from './chart-geometry';
import { listAxisTicks } from './series-labels';

const TICK_LABEL_WIDTH = 100;

export function ScoreAxis(): ReactNode {
  return (
    <View style={styles.scoreRows}>
      {MOOD_SCORES.map((score) => (
        <MoodIcon key={score} score={score} size={20} />
      ))}
    </View>
  );
}

export function GridLines(): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.scoreRows}>
      {MOOD_SCORES.map((score) => (
        <View key={score} style={[styles.gridLine, { backgroundColor: colors.border }]} />
      ))}
    </View>
  );
}

/** Centers a label on its tick. The outer labels align with the plot's edges instead. */
function getTickStyle(position: number, plotWidth: number): TextStyle {
  if (position === 0) return { left: 0 };
  if (position === 1) return { right: 0 };
  const left = convertPositionToOffset(position, plotWidth) - TICK_LABEL_WIDTH / 2;
  return { left, width: TICK_LABEL_WIDTH, textAlign: 'center' };
}

export function TimeAxis({ series, width }: { series: MoodSeries; width: number }): ReactNode {
  return (
    <View aria-hidden style={styles.timeAxis}>
      {width > 0 &&
        listAxisTicks(series).map(({ position, label }) => (
          <Text
            key={position}
            variant="mono"
            color="textMuted"
            maxFontSizeMultiplier={1}
            style={[styles.tickLabel, getTickStyle(position, width)]}
          >
            {label}
          </Text>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scoreRows: {
    height: PLOT_HEIGHT,
    flexDirection: 'column-reverse',
    justifyContent: 'space-around',
  },
  gridLine: { height: 1 },
  timeAxis: { height: 16, marginTop: SPACING.sm },
  tickLabel: { position: 'absolute' },
});
