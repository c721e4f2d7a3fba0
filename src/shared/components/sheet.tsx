import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRouteChangeListener } from '@/shared/navigation/use-route-change-listener';
import { ModalLayer } from '@/shared/overlay/modal-layer';
import { RADIUS, SPACING, TRANSITION_DURATION_MS } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { FocusedTitle } from './focused-title';
import { IconButton } from './icon-button';
import { Text } from './text';

const ANIMATION_CONFIG = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  title: string;
  description?: string;
  /** Must unmount the sheet, unless `isSwipeEnabled` is false. */
  onClose: () => void;
  isSwipeEnabled?: boolean;
}

// The library's own background and handle present themselves to screen readers as sliders.
function SheetBackground(): ReactNode {
  const styles = useStyles();
  return <View style={styles.background} />;
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/**
 * Open while mounted. `children` render in a portal that updates one commit late, so the state of
 * a controlled input must live inside them, as that of `TextField` does.
 */
export function Sheet({
  title,
  description,
  onClose,
  isSwipeEnabled = true,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useRouteChangeListener(onClose);
  return (
    <ModalLayer label={title} onClose={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose={isSwipeEnabled}
        enableContentPanningGesture={isSwipeEnabled}
        topInset={insets.top + SPACING.md}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.gutter }]}>
            <View style={styles.header}>
              <View style={styles.titles}>
                <FocusedTitle>{title}</FocusedTitle>
                {description !== undefined && (
                  <Text variant="caption" color="textMuted">
                    {description}
                  </Text>
                )}
              </View>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </ModalLayer>
  );
}

const useStyles = createStyleHook((colors) => ({
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 38,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  content: { gap: 14, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
  header: { flexDirection: 'row', gap: SPACING.md },
  titles: { flex: 1, justifyContent: 'center' },
}));
