import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/shared/components/text';
import { OVERLAY_SHADOW, RADIUS, SPACING } from '@/shared/theme/metrics';
import { createStyleHook, useColors } from '@/shared/theme/theme';

/** Floats at the bottom of a screen without blocking it. */
export function BusyIndicator({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View role="status" style={[styles.pill, { bottom: insets.bottom + SPACING.gutter }]}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 18,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: OVERLAY_SHADOW,
    pointerEvents: 'none',
  },
}));
