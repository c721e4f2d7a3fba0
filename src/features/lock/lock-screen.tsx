import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ERROR_MESSAGES, type ErrorMessage } from '@/application/errors/error-messages';
import type { AuthenticationResult } from '@/infrastructure/platform/authenticator';
import { Button } from '@/shared/components/button';
import { FocusedTitle } from '@/shared/components/focused-title';
import { Notice } from '@/shared/components/notice';
import { Screen } from '@/shared/components/screen';
import { Text } from '@/shared/components/text';
import { Sprig } from '@/shared/illustrations/sprig';
import { SPACING } from '@/shared/theme/metrics';

import { useUnlockPrompt } from './use-unlock-prompt';

const SPRIG_HEIGHT_RATIO = 0.22;

const NOTICES: Partial<Record<AuthenticationResult, ErrorMessage>> = {
  failure: ERROR_MESSAGES.UnlockFailed,
  lockout: ERROR_MESSAGES.UnlockLockout,
  'no-passcode': {
    title: 'This phone no longer has a passcode',
    message:
      'Without one, anyone holding it can open your journal. Set a passcode in your phone’s settings and the lock will work again.',
  },
};

function getButtonLabel(lastResult: AuthenticationResult | null): string {
  if (lastResult === 'no-passcode') return 'Open my journal';
  return lastResult === null ? 'Unlock' : 'Try again';
}

export function LockScreen(): ReactNode {
  const { height } = useWindowDimensions();
  const { lastResult, startPrompt } = useUnlockPrompt();
  const notice = lastResult && NOTICES[lastResult];
  return (
    <View role="dialog" aria-modal aria-label="Lock screen" style={styles.dialog}>
      {/* The button is never disabled, because an interrupted Android prompt may not resolve. */}
      <Screen
        footer={<Button label={getButtonLabel(lastResult)} icon="unlock" onPress={startPrompt} />}
      >
        <View style={styles.content}>
          <Sprig height={height * SPRIG_HEIGHT_RATIO} hasBlossoms />
          <View style={styles.texts}>
            <FocusedTitle variant="display" align="center">
              Your journal is locked
            </FocusedTitle>
            <Text color="textSecondary" align="center">
              Everything is where you left it.
            </Text>
          </View>
        </View>
        {notice && <Notice {...notice} />}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.gutter },
  texts: { alignSelf: 'stretch', gap: SPACING.sm },
});
