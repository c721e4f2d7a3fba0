import type { ComponentProps, ReactNode } from 'react';

import type * as MoodPlotModule from './mood-plot';

/**
 * Evaluates Skia and victory-native at the first plot, so the cards do not wait for them and a
 * screen without a plot never loads them. `lazy` would add Suspense's 300 ms fallback throttle.
 */
export function DeferredMoodPlot(props: ComponentProps<typeof MoodPlotModule.MoodPlot>): ReactNode {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { MoodPlot }: typeof MoodPlotModule = require('./mood-plot');
  return <MoodPlot {...props} />;
}
