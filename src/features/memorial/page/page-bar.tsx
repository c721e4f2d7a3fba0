import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { LovedOne } from '@/domain/loved-one';
import { IconButton } from '@/shared/components/icon-button';
import { ScreenHeader } from '@/shared/components/screen-header';
import { Text } from '@/shared/components/text';
import { SPACING, TRANSITION_DURATION_MS } from '@/shared/theme/metrics';
import { createStyleHook, useColors } from '@/shared/theme/theme';

import { PageMenuButton } from './page-menu-button';

/** The height of `ScreenHeader`. */
export const PAGE_BAR_HEIGHT = 68;

/** Keeps the status bar legible over any photo. */
function StatusBarScrim(): ReactNode {
  const { background } = useColors();
  return (
    <Svg aria-hidden width="100%" height="100%">
      <Defs>
        <LinearGradient id="statusBarScrim" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={background} stopOpacity={0.7} />
          <Stop offset={0.45} stopColor={background} stopOpacity={0.25} />
          <Stop offset={1} stopColor={background} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
    </Svg>
  );
}

export interface PageBarProps {
  lovedOne: LovedOne;
  /** Set once the cover has scrolled away. The bar then takes over the name and the add button. */
  isOpaque: boolean;
  onAddMemory: () => void;
  onPickCover: () => void;
}

/** Floats over the cover. */
export function PageBar({ lovedOne, isOpaque, onAddMemory, onPickCover }: PageBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      {lovedOne.coverPhotoPath !== null && (
        <View style={[StyleSheet.absoluteFill, styles.scrim]}>
          <StatusBarScrim />
        </View>
      )}
      {isOpaque && (
        <Animated.View
          entering={FadeIn.duration(TRANSITION_DURATION_MS)}
          exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
          style={[StyleSheet.absoluteFill, styles.background]}
        />
      )}
      <ScreenHeader
        center={
          isOpaque && (
            <Text
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.name}
            >
              {lovedOne.name}
            </Text>
          )
        }
      >
        {isOpaque && (
          <IconButton icon="add" label="Add a memory" tone="primary" onPress={onAddMemory} />
        )}
        <PageMenuButton lovedOne={lovedOne} onPickCover={onPickCover} />
      </ScreenHeader>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  scrim: { pointerEvents: 'none' },
  background: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  name: { paddingLeft: SPACING.xs, paddingTop: SPACING.xs },
}));
