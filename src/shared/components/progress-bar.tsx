import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

interface ProgressBarProps {
  /** The name that a screen reader speaks. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentBorder,
  },
  fill: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
