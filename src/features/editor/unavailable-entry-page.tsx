import type { ReactNode } from 'react';

import type { UnavailableEntry } from '@/application/entries/find-visible-entry';
import { FREE_HISTORY_DAY_COUNT } from '@/domain/plan-access';
import { openPaywall } from '@/features/paywall/open-paywall';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';

export function UnavailableEntryPage({ status }: UnavailableEntry): ReactNode {
  return (
    <Screen header={<ScreenHeader />}>
      {status === 'hidden' ? (
        <EmptyState
          title="This entry is safe on your phone"
          message={`Premium opens entries older than ${FREE_HISTORY_DAY_COUNT} days.`}
        >
          <Button label="See Premium" onPress={() => openPaywall('history')} />
        </EmptyState>
      ) : (
        <EmptyState title="This entry is no longer here" message="It may have been deleted." />
      )}
    </Screen>
  );
}
