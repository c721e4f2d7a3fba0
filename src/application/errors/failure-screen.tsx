import type { ReactNode } from 'react';

import { getErrorCode } from '@/domain/app-error';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';

import { type ErrorMessage, getErrorMessage } from './error-messages';

const UNKNOWN_FAILURE_MESSAGE: ErrorMessage = {
  title: 'Your journal didn’t open',
  message:
    'Nothing has been changed or erased. If trying again doesn’t help, restart your phone. Please don’t delete the app: your journal lives inside it.',
};

interface FailureScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Replaces the app after a failed startup, read or render. */
export function FailureScreen({ error, onRetry }: FailureScreenProps): ReactNode {
  const isUnknown = getErrorCode(error) === 'Unknown';
  return (
    <Screen footer={<Button label="Try again" icon="retry" onPress={onRetry} />}>
      <EmptyState {...(isUnknown ? UNKNOWN_FAILURE_MESSAGE : getErrorMessage(error))} />
    </Screen>
  );
}
