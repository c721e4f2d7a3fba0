import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ERROR_MESSAGES, type ErrorMessage } from '@/application/errors/error-messages';
import { SupportLink } from '@/features/support/support-link';
import { SupportPage } from '@/features/support/support-page';
import type { AuthenticationResult } from '@/infrastructure/platform/authenticator';
import { Button } from '@/shared/components/button';
import { FocusedTitle } from '@/shared/components/focused-title';
import { Screen } from '@/shared/components/screen';
import { Text } from '@/shared/components/text';
import { useBackHandler } from '@/shared/hooks/use-back-handler';
import { Sprig } from '@/shared/illustrations/sprig';
import { SPACING } from '@/shared/theme/metrics';

import { type UnlockPrompt, useUnlockPrompt } from './use-unlock-prompt';

const SPRIG_HEIGHT_RATIO = 0.22;

const LOCKED_TEXT = {
  title: 'Your journal is locked',
  message: 'Everything is where you left it.',
};

const TEXTS_BY_RESULT: Record<AuthenticationResult, ErrorMessage> = {
  success: LOCKED_TEXT,
  cancel: LOCKED_TEXT,
  failure: ERROR_MESSAGES.UnlockFailed,
  lockout: ERROR_MESSAGES.UnlockLockout,
  'no-passcode': {
    title: 'This phone no longer has a passcode',
    message:
      'Without one, anyone holding it can open your journal. Set a passcode in your phone’s settings and the lock will work again.',
  },
};

function UnlockButton({ lastResult, startPrompt }: UnlockPrompt): ReactNode {
  if (lastResult === 'no-passcode') return <Button label="Open my journal" onPress={startPrompt} />;
  // It is never disabled, because an interrupted Android prompt may not resolve.
  return <Button label={lastResult ? 'Try again' : 'Unlock'} icon="unlock" onPress={startPrompt} />;
}

function UnlockPage({ onOpenSupport }: { onOpenSupport: () => void }): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const { lastResult, startPrompt } = useUnlockPrompt();
  const { title, message } = lastResult ? TEXTS_BY_RESULT[lastResult] : LOCKED_TEXT;
  const footer = (
    <>
      <UnlockButton lastResult={lastResult} startPrompt={startPrompt} />
      <SupportLink onPress={onOpenSupport} />
    </>
  );
  return (
    <Screen footer={footer}>
      <View style={styles.content}>
        <Sprig height={(height * SPRIG_HEIGHT_RATIO) / Math.max(fontScale, 1)} hasBlossoms />
        <View style={styles.texts}>
          <FocusedTitle key={title} variant="display" align="center">
            {title}
          </FocusedTitle>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </View>
      </View>
    </Screen>
  );
}

/** Support replaces `UnlockPage`, so no automatic prompt interrupts it after a long call. */
export function LockScreen(): ReactNode {
  const [isSupportOpen, setIsSupportOpen] = useState(false);
  const closeSupport = (): void => setIsSupportOpen(false);
  useBackHandler(closeSupport, isSupportOpen);
  return (
    <View role="dialog" aria-modal aria-label="Lock screen" style={styles.dialog}>
      {isSupportOpen ? (
        <SupportPage onClose={closeSupport} />
      ) : (
        <UnlockPage onOpenSupport={() => setIsSupportOpen(true)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.gutter },
  texts: { alignSelf: 'stretch', gap: SPACING.sm },
});
