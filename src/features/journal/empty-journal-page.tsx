import type { ReactNode } from 'react';

import { FREE_HISTORY_DAY_COUNT } from '@/domain/plan-access';
import { openEditor } from '@/features/editor/open-editor';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';

import { HiddenEntriesRow } from './hidden-entries-row';
import { JournalHeader } from './journal-header';
import { useHiddenEntryCount } from './use-hidden-entry-count';

const NO_ENTRIES_TEXT = { title: 'Your words will live here', message: 'One line is enough.' };

const ONLY_HIDDEN_ENTRIES_TEXT = {
  title: 'Your words are still here',
  message: `The free plan shows the last ${FREE_HISTORY_DAY_COUNT} days. Write whenever you like.`,
};

/** The Journal without a draft or an entry that the plan shows. */
export function EmptyJournalPage(): ReactNode {
  const hiddenEntryCount = useHiddenEntryCount();
  return (
    <Screen header={<JournalHeader />}>
      {hiddenEntryCount !== undefined && (
        <EmptyState {...(hiddenEntryCount > 0 ? ONLY_HIDDEN_ENTRIES_TEXT : NO_ENTRIES_TEXT)}>
          <Button label="Write" icon="edit" onPress={openEditor} />
        </EmptyState>
      )}
      <HiddenEntriesRow />
    </Screen>
  );
}
