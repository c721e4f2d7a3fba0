import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/shared/theme/theme';

const BAR_WIDTH = 3;

interface WaveformProps {
  /** The height of each bar, from 0 to 1. */
  amplitudes: readonly number[];
  activeBarCount: number;
  height: number;
}

export const Waveform = memo(function Waveform({
  amplitudes,
  activeBarCount,
  height,
}: WaveformProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.waveform, { height }]}>
      {amplitudes.map((amplitude, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index >= activeBarCount && styles.inactiveBar,
            { height: Math.max(BAR_WIDTH, amplitude * height) },
          ]}
        />
      ))}
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  waveform: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 1,
    pointerEvents: 'none',
  },
  bar: { width: BAR_WIDTH, flexShrink: 1, borderRadius: BAR_WIDTH, backgroundColor: colors.accent },
  inactiveBar: { opacity: 0.36 },
}));
