import type { ReactNode } from 'react';

import { ERROR_MESSAGES } from '@/application/errors/error-messages';
import { EmptyState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';

/** Replaces a screen whose record is still loading or does not exist. */
export function MissingPage({ isLoading }: { isLoading: boolean }): ReactNode {
  return (
    <Screen header={<ScreenHeader />}>
      {!isLoading && <EmptyState {...ERROR_MESSAGES.NotFound} />}
    </Screen>
  );
}
