import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/shared/components/text';
import { useIsMotionReduced } from '@/shared/hooks/use-is-motion-reduced';
import { Sprig } from '@/shared/illustrations/sprig';
import { RADIUS, TRANSITION_DURATION_MS } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import type { BreathingPhase } from './use-breathing-cycle';

const CIRCLE_SIZE = 208;
const EXHALED_SCALE = 0.68;

/** Grows with each inhale. With Reduce Motion only the instruction changes. */
export function BreathingCircle({ phase }: { phase: BreathingPhase | undefined }): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  const scale = useSharedValue(EXHALED_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(
      withTiming(phase?.isInhale && !isMotionReduced ? 1 : EXHALED_SCALE, {
        duration: phase?.durationMs ?? TRANSITION_DURATION_MS,
        easing: Easing.inOut(Easing.sin),
        // Reanimated's own handling would jump between the two sizes.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [scale, phase, isMotionReduced]);

  return (
    <View style={styles.ring}>
      <Animated.View testID="breathing-disc" style={[styles.disc, scaleStyle]} />
      <View>
        {phase ? (
          <Text variant="heading" color="accent" maxFontSizeMultiplier={1.2}>
            {phase.instruction}
          </Text>
        ) : (
          <Sprig height={100} hasBlossoms />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  ring: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.accentBorder,
  },
  disc: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSurface,
  },
}));
