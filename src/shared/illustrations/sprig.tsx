import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { ColorName } from '@/shared/theme/colors';
import { useColors } from '@/shared/theme/theme';

import { SPRIG_BLOSSOMS, SPRIG_HEIGHT, SPRIG_PATHS, SPRIG_WIDTH } from './sprig-paths';

interface SprigShapeProps {
  color?: ColorName;
  hasBlossoms?: boolean;
  transform?: string;
}

/** The sprig as a group, for use inside another SVG. */
export function SprigShape({
  color = 'accent',
  hasBlossoms,
  transform,
}: SprigShapeProps): ReactNode {
  const colors = useColors();
  return (
    <G transform={transform}>
      <Path d={SPRIG_PATHS.backLeaves} fill={colors[color]} opacity={0.7} />
      <Path d={SPRIG_PATHS.frontLeaves} fill={colors[color]} />
      <Path
        d={SPRIG_PATHS.stem}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
      {hasBlossoms &&
        SPRIG_BLOSSOMS.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={3} fill={colors.highlight} />
        ))}
    </G>
  );
}

export function Sprig({ height, ...shapeProps }: SprigShapeProps & { height: number }): ReactNode {
  return (
    <Svg
      aria-hidden
      width={(height * SPRIG_WIDTH) / SPRIG_HEIGHT}
      height={height}
      viewBox={`0 0 ${SPRIG_WIDTH} ${SPRIG_HEIGHT}`}
    >
      <SprigShape {...shapeProps} />
    </Svg>
  );
}
