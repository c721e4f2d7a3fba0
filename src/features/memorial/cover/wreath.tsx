import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { Monogram } from '@/shared/components/monogram';
import { SprigShape } from '@/shared/illustrations/sprig';
import { useColors } from '@/shared/theme/theme';

const VIEW_BOX_WIDTH = 400;
const VIEW_BOX_HEIGHT = 200;
const MONOGRAM_DIAMETER = 92;
const HALO_RADII = [62, 80];
/** Moves the base of the stem under the monogram, and leans the sprig outward. */
const SPRIG_TRANSFORM =
  'translate(14 78) rotate(52) scale(-0.86 0.86) rotate(-13) translate(-38 -196)';

interface WreathProps {
  id: string;
  name: string;
  height: number;
  topInset?: number;
}

/** A monogram between two sprigs. */
export function Wreath({ id, name, height, topInset = 0 }: WreathProps): ReactNode {
  const colors = useColors();
  const scale = (height - topInset) / VIEW_BOX_HEIGHT;
  return (
    <View
      aria-hidden
      style={{ height, paddingTop: topInset, backgroundColor: colors.accentSurface }}
    >
      <View style={styles.centered}>
        <Svg
          width={VIEW_BOX_WIDTH * scale}
          height={VIEW_BOX_HEIGHT * scale}
          viewBox={`${-VIEW_BOX_WIDTH / 2} ${-VIEW_BOX_HEIGHT / 2} ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
          style={styles.drawing}
        >
          {HALO_RADII.map((radius) => (
            <Circle key={radius} r={radius} fill={colors.highlight} opacity={0.1} />
          ))}
          <G opacity={0.66}>
            <SprigShape hasBlossoms transform={SPRIG_TRANSFORM} />
            <G transform="scale(-1 1)">
              <SprigShape hasBlossoms transform={SPRIG_TRANSFORM} />
            </G>
          </G>
        </Svg>
        <Monogram id={id} name={name} size={MONOGRAM_DIAMETER * scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  drawing: { position: 'absolute' },
});
