import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { findNearestPoint, roundScore, type SeriesPoint } from '@/domain/mood-series';
import { getMoodToken } from '@/features/mood/mood-options';
import { RADIUS } from '@/shared/theme/metrics';
import { createStyleHook, useColors } from '@/shared/theme/theme';

import {
  convertOffsetToPosition,
  convertPositionToOffset,
  convertScoreToOffset,
} from './chart-geometry';

const MARKER_SIZE = 16;

/** Below the distance at which a scroll view starts to scroll, so the direction decides first. */
const DRAG_THRESHOLD = 6;

export interface PointSelection {
  points: readonly SeriesPoint[];
  selectedPoint: SeriesPoint | undefined;
  onSelect: (point: SeriesPoint) => void;
}

function PointMarker({ point, plotWidth }: { point: SeriesPoint; plotWidth: number }): ReactNode {
  const styles = useStyles();
  const backgroundColor = useColors()[getMoodToken(roundScore(point.averageScore))];
  const left = convertPositionToOffset(point.position, plotWidth);
  const top = convertScoreToOffset(point.averageScore);
  return (
    <>
      <View style={[styles.rule, { left }]} />
      <View style={[styles.marker, { left, top, backgroundColor }]} />
    </>
  );
}

/** Selects the point nearest to a tap or a horizontal drag. A vertical drag scrolls the page. */
export function PointSelector({
  points,
  selectedPoint,
  onSelect,
  plotWidth,
}: PointSelection & { plotWidth: number }): ReactNode {
  function selectNearestPoint({ x }: { x: number }): void {
    const point = findNearestPoint(points, convertOffsetToPosition(x, plotWidth));
    if (point) onSelect(point);
  }

  const tapGesture = Gesture.Tap()
    .withTestId('mood-plot-tap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD * 2)
    .onStart(selectNearestPoint);
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(selectNearestPoint);

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {selectedPoint && <PointMarker point={selectedPoint} plotWidth={plotWidth} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook((colors) => ({
  rule: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    marginLeft: -0.5,
    backgroundColor: colors.highlight,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
