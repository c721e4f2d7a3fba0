import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalLayer } from '@/shared/overlay/modal-layer';
import type { DialogOptions } from '@/shared/overlay/overlay-context';
import { FLOATING_SHADOW, SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { FocusedTitle } from './focused-title';
import { IconBadge } from './icon-badge';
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
  return (
    <ModalLayer label={title} onClose={onClose}>
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View style={styles.surface}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <IconBadge icon={icon} tone={tone} />
            <View style={styles.stack}>
              <FocusedTitle>{title}</FocusedTitle>
              {message !== undefined && <Text color="textSecondary">{message}</Text>}
            </View>
            <View style={styles.stack}>{children}</View>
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
    boxShadow: FLOATING_SHADOW,
  },
  content: { gap: 18, padding: 22 },
  stack: { gap: SPACING.sm },
}));
