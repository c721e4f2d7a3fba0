import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '@/shared/theme/theme';

import { SprigShape } from './sprig';

const SUN_DISCS = [
  { radius: 114, opacity: 0.13 },
  { radius: 82, opacity: 0.2 },
  { radius: 49, opacity: 1 },
];

interface LandscapeProps {
  height: number;
  /** Adds the sprig and extends the sky to a nearly square picture. */
  hasSprig?: boolean;
}

/** Hills under a low sun. It fills its parent's width and is cropped to `height`. */
export function Landscape({ height, hasSprig }: LandscapeProps): ReactNode {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={hasSprig ? '0 -180 390 390' : '0 0 390 210'}
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect y={-180} width={390} height={390} fill={colors.sky} />
      {SUN_DISCS.map(({ radius, opacity }) => (
        <Circle
          key={radius}
          cx={256}
          cy={76}
          r={radius}
          fill={colors.highlight}
          opacity={opacity}
        />
      ))}
      <Path d="M0 82C52 50 112 52 172 82C232 114 292 128 390 84V210H0Z" fill={colors.hillFar} />
      <Path
        d="M0 138C62 106 128 126 192 134C262 142 330 106 390 116V210H0Z"
        fill={colors.hillMiddle}
      />
      {hasSprig && <SprigShape transform="translate(-8 -84) rotate(-6) scale(1.28)" />}
      <Path
        d="M0 162C72 148 150 170 232 170C296 170 344 166 390 158V210H0Z"
        fill={colors.hillNear}
      />
    </Svg>
  );
}
