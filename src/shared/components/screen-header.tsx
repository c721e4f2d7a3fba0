import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/shared/navigation/navigate-back';
import { MIN_TOUCH_SIZE, SPACING } from '@/shared/theme/metrics';

import { IconButton } from './icon-button';
import { Text } from './text';

interface ScreenHeaderProps {
  title?: string;
  /** Replaces `title` with a control. */
  center?: ReactNode;
  backIcon?: 'back' | 'close';
  onBack?: () => void;
}

/** The header of a pushed screen. `children` are the buttons at its right. */
export function ScreenHeader({
  title,
  center,
  backIcon = 'back',
  onBack = navigateBack,
  children,
}: PropsWithChildren<ScreenHeaderProps>): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton icon={backIcon} label={backIcon === 'back' ? 'Back' : 'Close'} onPress={onBack} />
      <View style={styles.center}>
        {center}
        {title !== undefined && (
          <Text
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: 10,
    paddingBottom: 14,
    pointerEvents: 'box-none',
  },
  center: { flex: 1 },
  actions: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10 },
});
