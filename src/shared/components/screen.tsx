import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { ScrollEdge, useScrollOverflow } from './scroll-edge';

interface ScreenFrameProps {
  header?: ReactNode;
  /** Extends the content under the status bar, for a cover illustration. */
  isEdgeToEdge?: boolean;
}

/** The page background and top inset, for a screen that brings its own list. */
export function ScreenFrame({
  header,
  isEdgeToEdge,
  children,
}: PropsWithChildren<ScreenFrameProps>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, !isEdgeToEdge && { paddingTop: insets.top }]}>
      {header}
      {children}
    </View>
  );
}

interface ScreenProps extends ScreenFrameProps {
  /** The main actions. They stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** An alternative to `footer` that spans the full width on a bordered surface. */
  toolbar?: ReactNode;
}

/** A scrolling page that keeps the caret and its footer above the keyboard. */
export function Screen({
  footer,
  toolbar,
  children,
  ...frameProps
}: PropsWithChildren<ScreenProps>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { topOverflow, bottomOverflow, scrollViewProps } = useScrollOverflow(SPACING.gutter);
  const footerContent = toolbar ?? footer;
  return (
    <ScreenFrame {...frameProps}>
      <ScrollEdge overflow={topOverflow} />
      <KeyboardAwareScrollView
        {...scrollViewProps}
        bottomOffset={footerHeight + SPACING.xl}
        // By default, hiding the keyboard scrolls back to the offset at which typing began.
        disableScrollOnKeyboardHide
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={styles.scrollView}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.gutter + (footerContent ? 0 : insets.bottom) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footerContent && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          {!toolbar && <ScrollEdge overflow={bottomOverflow} />}
          <View
            style={[toolbar ? styles.toolbar : styles.footer, { paddingBottom: insets.bottom }]}
          >
            <View
              style={!toolbar && styles.footerContent}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footerContent}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: 14, paddingHorizontal: SPACING.gutter },
  footer: { backgroundColor: colors.background },
  footerContent: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
  toolbar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
}));
