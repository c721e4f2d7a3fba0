import { DashPathEffect } from '@shopify/react-native-skia';
import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Line } from 'victory-native';

import { openTab, runAction } from './user-actions';

/** At this width the first day of a range is at x = 14.5 and the last at x = 304.5. */
const PLOT_WIDTH = 319;

/** The test renderer has no layout, and the plot draws nothing until it has a width. */
export function measurePlot() {
  const plot = screen.getByTestId('mood-plot');
  return runAction(() =>
    fireEvent(plot, 'layout', { nativeEvent: { layout: { width: PLOT_WIDTH } } }),
  );
}

export async function openJourney() {
  await openTab('Journey');
  await measurePlot();
}

export function tapPlot(x) {
  return runAction(() => fireGestureHandler(getByGestureTestId('mood-plot-tap'), [{ x }]));
}

/** Returns the scores along each solid line on the canvas. */
export function getPlottedLines() {
  return screen
    .UNSAFE_queryAllByType(Line)
    .filter(({ props }) => props.children?.type !== DashPathEffect)
    .map(({ props }) => props.points.map(({ yValue }) => yValue));
}

/** Returns the canvas coordinates of each dot, without its outline. */
export function getPlottedDots() {
  return screen
    .UNSAFE_queryAllByType('skCircle')
    .filter((_, index) => index % 2 === 1)
    .map(({ props: { c } }) => [c.x, c.y].map((value) => Number(value.toFixed(1))));
}
