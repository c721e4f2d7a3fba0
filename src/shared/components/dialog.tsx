import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalLayer } from '@/shared/overlay/modal-layer';
import type { DialogOptions } from '@/shared/overlay/overlay-context';
import { OVERLAY_SHADOW, SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { FocusedTitle } from './focused-title';
import { IconBadge } from './icon-badge';
import { ScrollEdge, useScrollOverflow } from './scroll-edge';
import { Text } from './text';

interface DialogProps extends Pick<DialogOptions, 'icon' | 'tone' | 'title' | 'message'> {
  onClose: () => void;
}

/** Open while mounted. A dialog with only buttons uses `showDialog` of `useOverlay` instead. */
export function Dialog({
  icon,
  tone,
  title,
  message,
  onClose,
  children,
}: PropsWithChildren<DialogProps>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { bottomOverflow, scrollViewProps } = useScrollOverflow(SPACING.xs);
  return (
    <ModalLayer label={title} onClose={onClose}>
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View style={styles.surface}>
          <ScrollView
            {...scrollViewProps}
            tabIndex={0}
            bounces={false}
            style={styles.contentScrollView}
            contentContainerStyle={styles.content}
          >
            <IconBadge icon={icon} tone={tone} />
            <View style={styles.texts}>
              <FocusedTitle>{title}</FocusedTitle>
              {message !== undefined && <Text color="textSecondary">{message}</Text>}
            </View>
          </ScrollView>
          <ScrollEdge overflow={bottomOverflow} />
          {/* At a large font scale the buttons stay visible while the message scrolls. */}
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.actionsScrollView, { maxHeight: windowHeight / 2 }]}
            contentContainerStyle={styles.actions}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </ModalLayer>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.gutter,
    pointerEvents: 'box-none',
  },
  surface: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: OVERLAY_SHADOW,
  },
  // With a scroll view's default flexGrow of 1, Yoga stretches the surface to the window's height.
  contentScrollView: { flexGrow: 0 },
  actionsScrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 18, padding: 22, paddingBottom: SPACING.xs },
  texts: { gap: SPACING.sm },
  actions: { gap: SPACING.sm, padding: 22, paddingTop: 14 },
}));
