import { Circle, DashPathEffect, Group } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import { Area, CartesianChart, Line, type PointsArray } from 'victory-native';

import { type MoodSeries, roundScore, type SeriesPoint } from '@/domain/mood-series';
import { getMoodToken } from '@/features/mood/mood-options';
import { useColors } from '@/shared/theme/theme';

import { PLOT_HEIGHT, POSITION_DOMAIN, SCORE_DOMAIN } from './chart-geometry';

const MAX_LARGE_DOT_COUNT = 16;
const MAX_DOT_COUNT = 48;

/** In a dense series the dots would hide the line, so only isolated points keep theirs. */
function listDottedPoints(runs: SeriesPoint[][]): SeriesPoint[] {
  const points = runs.flat();
  return points.length <= MAX_DOT_COUNT ? points : runs.filter((run) => run.length === 1).flat();
}

/** Returns the two points on either side of each gap. */
function listGaps(runs: SeriesPoint[][]): SeriesPoint[][] {
  return runs.slice(1).map((run, index) => [...(runs[index] ?? []).slice(-1), ...run.slice(0, 1)]);
}

interface MoodPlotProps {
  series: MoodSeries;
  width: number;
}

/** The canvas of `MoodChart`: a solid line along each run, and a dotted one across each gap. */
export const MoodPlot = memo(function MoodPlot({ series, width }: MoodPlotProps): ReactNode {
  const colors = useColors();
  const { runs } = series;
  const data = runs.flat().map(({ position, averageScore }) => ({ position, averageScore }));
  const dotRadius = data.length <= MAX_LARGE_DOT_COUNT ? 4.5 : 3.25;
  const lineWidth = data.length <= MAX_DOT_COUNT ? 2 : 1.25;
  return (
    <CartesianChart
      data={data}
      xKey="position"
      yKeys={['averageScore']}
      domain={{ x: POSITION_DOMAIN, y: SCORE_DOMAIN }}
      explicitSize={{ width, height: PLOT_HEIGHT }}
      // GridLines replaces the axis that victory-native draws by default.
      yAxis={[{ lineWidth: 0, labelOffset: 0 }]}
    >
      {({ xScale, yScale, chartBounds }) => {
        const projectPoints = (points: SeriesPoint[]): PointsArray =>
          points.map(({ position, averageScore }) => ({
            x: xScale(position),
            xValue: position,
            y: yScale(averageScore),
            yValue: averageScore,
          }));
        return (
          <>
            {listGaps(runs).map((gap, index) => (
              <Line
                key={index}
                points={projectPoints(gap)}
                color={colors.textMuted}
                opacity={0.6}
                strokeCap="round"
                strokeWidth={1.5}
              >
                <DashPathEffect intervals={[0.1, 5]} />
              </Line>
            ))}
            {runs.map(projectPoints).map((points, index) => (
              <Group key={index} color={colors.accent}>
                <Area
                  points={points}
                  y0={chartBounds.bottom}
                  curveType="monotoneX"
                  opacity={0.09}
                />
                <Line
                  points={points}
                  curveType="monotoneX"
                  strokeJoin="round"
                  strokeWidth={lineWidth}
                />
              </Group>
            ))}
            {listDottedPoints(runs).map(({ startDate, position, averageScore }) => {
              const center = { x: xScale(position), y: yScale(averageScore) };
              const color = colors[getMoodToken(roundScore(averageScore))];
              return (
                <Group key={startDate}>
                  <Circle c={center} r={dotRadius + 1.25} color={colors.surface} />
                  <Circle c={center} r={dotRadius} color={color} />
                </Group>
              );
            })}
          </>
        );
      }}
    </CartesianChart>
  );
});
