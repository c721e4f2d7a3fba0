import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { SprigShape } from '@/shared/illustrations/sprig';
import { HERO_CORNERS } from '@/shared/theme/metrics';
import { createStyleHook, useColors } from '@/shared/theme/theme';

/** A title page between a page of text and a page with a photo. */
export function PagesIllustration(): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const sheet = (
    <Rect width={104} height={142} rx={4} fill={colors.surface} stroke={colors.accentBorder} />
  );
  const lineProps = {
    stroke: colors.accentBorder,
    strokeWidth: 3,
    strokeLinecap: 'round',
  } as const;
  return (
    <View style={styles.frame}>
      <Svg aria-hidden width="100%" height={210} viewBox="0 0 350 210">
        <G transform="translate(32 52) rotate(-8)">
          {sheet}
          <Path d="M14 22h36" {...lineProps} stroke={colors.accent} />
          <Path
            d="M14 40h72M14 52h66M14 64h72M14 76h44M14 96h72M14 108h68M14 120h30"
            {...lineProps}
          />
        </G>
        <G transform="translate(215 38) rotate(8)">
          {sheet}
          <Rect x={18} y={16} width={72} height={62} fill={colors.highlightSurface} />
          <Circle cx={68} cy={36} r={8} fill={colors.highlight} />
          <Path d="M18 60q20-18 38-4t34-2v24H18z" fill={colors.hillMiddle} />
          <Path d="M18 96h72M18 108h64M18 120h40" {...lineProps} />
        </G>
        <G transform="translate(123 28)">
          {sheet}
          <SprigShape hasBlossoms transform="translate(29 18) scale(0.36)" />
          <Path d="M32 106h40" {...lineProps} stroke={colors.accent} />
          <Path d="M42 118h20" {...lineProps} stroke={colors.highlight} />
        </G>
      </Svg>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { ...HERO_CORNERS, overflow: 'hidden', backgroundColor: colors.accentSurface },
}));
