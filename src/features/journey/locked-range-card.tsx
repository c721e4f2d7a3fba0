import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LockedHistory } from '@/features/calendar/locked-history';
import { Card } from '@/shared/components/card';
import { useColors } from '@/shared/theme/theme';

const WAVE_HEIGHT = 150;
const WAVE_PATH =
  'M0 96C22 96 26 62 48 62S76 108 98 108 126 44 150 44 178 88 202 88 232 28 256 28 286 74 308 74 332 52 350 52';

/** Replaces the charts of a range that the plan hides. The wave is a constant, not journal data. */
export function LockedRangeCard(): ReactNode {
  const { accentBorder, accentSurface } = useColors();
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.wave}>
        <Svg
          width="100%"
          height={WAVE_HEIGHT}
          viewBox={`0 0 350 ${WAVE_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path d={`${WAVE_PATH}V${WAVE_HEIGHT}H0Z`} fill={accentSurface} opacity={0.6} />
          <Path d={WAVE_PATH} fill="none" stroke={accentBorder} strokeWidth={2} />
        </Svg>
      </View>
      <LockedHistory title="See the longer view" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', paddingBottom: WAVE_HEIGHT, overflow: 'hidden' },
  wave: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
