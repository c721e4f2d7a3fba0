import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/shared/theme/theme';

/** In view box units. The drawing stretches horizontally to its parent's width. */
const BAR_WIDTH = 3;
const BAR_PITCH = 7;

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
  const { accent } = useColors();
  const stroke = { stroke: accent, strokeWidth: BAR_WIDTH, strokeLinecap: 'round' } as const;
  const segments = amplitudes.map((amplitude, index) => {
    // The round caps add BAR_WIDTH. A renderer may skip a segment whose length is 0.
    const length = Math.max(0.5, Math.round(amplitude * height) - BAR_WIDTH);
    return `M${(index + 0.5) * BAR_PITCH} ${(height - length) / 2}v${length}`;
  });
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`0 0 ${amplitudes.length * BAR_PITCH} ${height}`}
      preserveAspectRatio="none"
      style={styles.waveform}
    >
      <Path {...stroke} d={segments.join('')} strokeOpacity={0.36} />
      {activeBarCount > 0 && <Path {...stroke} d={segments.slice(0, activeBarCount).join('')} />}
    </Svg>
  );
});

const styles = StyleSheet.create({ waveform: { pointerEvents: 'none' } });
