import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/shared/components/text';
import { useAnnouncement } from '@/shared/hooks/use-announcement';
import { OVERLAY_SHADOW, RADIUS, SPACING, TRANSITION_DURATION_MS } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

const TOAST_DURATION_MS = 3_000;

/** Clears the tab bar or a footer. */
const BOTTOM_OFFSET = 80;

interface ToastProps {
  message: string;
  onTimeout: () => void;
}

export function Toast({ message, onTimeout }: ToastProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const handleTimeout = useEffectEvent(onTimeout);
  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View style={styles.pill}>
          <Text variant="bodyStrong" color="onHero" align="center">
            {message}
          </Text>
        </View>
      </KeyboardStickyView>
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    pointerEvents: 'none',
  },
  pill: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 11,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.toast,
    boxShadow: OVERLAY_SHADOW,
  },
}));
