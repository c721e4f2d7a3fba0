import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MoodSeries } from '@/domain/mood-series';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';

import { GridLines, ScoreAxis, TimeAxis } from './chart-axes';
import { PLOT_HEIGHT } from './chart-geometry';
import { DeferredMoodPlot } from './deferred-mood-plot';
import { describeSeries, INTERVAL_CAPTIONS } from './series-labels';

interface MoodChartProps {
  series: MoodSeries;
  /** Renders a layer that covers the plot, such as a touch target. */
  renderOverlay?: (plotWidth: number) => ReactNode;
}

/** The mood line on a fixed 1–5 axis, with its text equivalent. */
export function MoodChart({ series, renderOverlay }: MoodChartProps): ReactNode {
  const [plotWidth, setPlotWidth] = useState(0);
  const description = useMemo(() => describeSeries(series), [series]);
  const caption = INTERVAL_CAPTIONS[series.interval];
  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label={description} style={styles.chart}>
        <ScoreAxis />
        <View style={styles.plotColumn}>
          <View
            testID="mood-plot"
            style={styles.plot}
            onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
          >
            <GridLines />
            {plotWidth > 0 && (
              <>
                <View style={styles.canvas}>
                  <DeferredMoodPlot series={series} width={plotWidth} />
                </View>
                {renderOverlay?.(plotWidth)}
              </>
            )}
          </View>
          <TimeAxis series={series} width={plotWidth} />
        </View>
      </View>
      {caption !== null && (
        <Text variant="caption" color="textMuted" align="center">
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  chart: { flexDirection: 'row', gap: SPACING.sm },
  plotColumn: { flex: 1 },
  plot: { height: PLOT_HEIGHT },
  // victory-native mounts its own gesture root, which must not receive touches.
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
