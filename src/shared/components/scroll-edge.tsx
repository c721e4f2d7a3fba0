import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';

import { createStyleHook } from '@/shared/theme/theme';

interface ScrollOverflow {
  /** The height of the content above the viewport. */
  topOverflow: DerivedValue<number>;
  /** The height of the content below the viewport, less `bottomPadding`. */
  bottomOverflow: DerivedValue<number>;
  scrollViewProps: Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'onContentSizeChange'>;
}

/** Tracks a scroll view in shared values, so that scrolling renders nothing. */
export function useScrollOverflow(bottomPadding: number): ScrollOverflow {
  const offsetY = useSharedValue(0);
  const viewportHeight = useSharedValue(Infinity);
  const contentHeight = useSharedValue(0);
  return {
    topOverflow: offsetY,
    bottomOverflow: useDerivedValue(
      () => contentHeight.get() - bottomPadding - viewportHeight.get() - offsetY.get(),
    ),
    scrollViewProps: {
      onScroll: ({ nativeEvent }) => offsetY.set(nativeEvent.contentOffset.y),
      onLayout: ({ nativeEvent }) => viewportHeight.set(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => contentHeight.set(height),
    },
  };
}

/** A line above or below a scroll view, visible while `overflow` is positive. It takes no space. */
export function ScrollEdge({ overflow }: { overflow: DerivedValue<number> }): ReactNode {
  const styles = useStyles();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: overflow.get() >= 1 ? 1 : 0 }));
  return <Animated.View style={[styles.line, opacityStyle]} />;
}

const useStyles = createStyleHook((colors) => ({
  line: { zIndex: 1, height: 1, marginBottom: -1, backgroundColor: colors.border },
}));
