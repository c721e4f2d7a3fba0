import { memo, type ReactNode } from 'react';

import { ERROR_MESSAGES } from '@/application/errors/error-messages';
import { EmptyState } from '@/shared/components/empty-state';
import { Screen, ScreenFrame } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';

/** Replaces a screen whose record is still loading or does not exist. */
export const MissingPage = memo(function MissingPage({
  isLoading,
}: {
  isLoading: boolean;
}): ReactNode {
  if (isLoading) return <ScreenFrame header={<ScreenHeader />} />;
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState {...ERROR_MESSAGES.NotFound} />
    </Screen>
  );
});
