import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { ColorName } from '@/shared/theme/colors';
import { useColors } from '@/shared/theme/theme';

export const SCENE_WIDTH = 360;
export const SCENE_HEIGHT = 132;

interface Point {
  x: number;
  y: number;
}

/** Fills the area under `ridge`, a path from the scene's left edge to its right edge. */
export function Hill({ ridge, color }: { ridge: string; color: ColorName }): ReactNode {
  const colors = useColors();
  // The overshoot prevents an antialiased seam along the bottom edge.
  return <Path d={`${ridge}V${SCENE_HEIGHT + 2}H0Z`} fill={colors[color]} />;
}

/** Two translucent discs around a light source of the given `radius`. */
export function Halo({ x, y, radius }: Point & { radius: number }): ReactNode {
  const colors = useColors();
  return (
    <>
      <Circle cx={x} cy={y} r={radius * 2.4} fill={colors.highlight} opacity={0.13} />
      <Circle cx={x} cy={y} r={radius * 1.65} fill={colors.highlight} opacity={0.2} />
    </>
  );
}

export function Sun({ x, y, radius }: Point & { radius: number }): ReactNode {
  const colors = useColors();
  return (
    <>
      <Halo x={x} y={y} radius={radius} />
      <Circle cx={x} cy={y} r={radius} fill={colors.highlight} />
    </>
  );
}

export function Star({ x, y, radius }: Point & { radius: number }): ReactNode {
  const colors = useColors();
  return (
    <Path
      d="M0 -10Q1.5 -1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5 -10 0Q-1.5 -1.5 0 -10Z"
      transform={`translate(${x} ${y}) scale(${radius / 10})`}
      fill={colors.highlight}
    />
  );
}

interface StrokeProps {
  path: string;
  color: ColorName;
  width?: number;
}

export function Stroke({ path, color, width = 1.6 }: StrokeProps): ReactNode {
  const colors = useColors();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors[color]}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
