import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADIUS, TRANSITION_DURATION_MS } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which gives it one label and a full-width touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? 18 : 0, { duration: TRANSITION_DURATION_MS }) }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    width: 46,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  checkedTrack: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    opacity: 0.75,
    backgroundColor: colors.textMuted,
  },
  checkedThumb: { opacity: 1, backgroundColor: colors.onAccent },
}));
