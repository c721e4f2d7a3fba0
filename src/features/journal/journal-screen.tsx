import { type ReactNode, useMemo, useState } from 'react';

import { useDrafts } from '@/application/entries/use-drafts';
import { parseSearchTerms } from '@/domain/search';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { ScreenFrame } from '@/shared/components/screen';

import { DraftCard } from './draft-card';
import { EmptyJournalPage } from './empty-journal-page';
import { HiddenEntriesRow } from './hidden-entries-row';
import { JournalFilters } from './journal-filters';
import { JournalHeader } from './journal-header';
import { SearchField } from './search-field';
import { TimelineList } from './timeline-list';
import { EMPTY_JOURNAL_FILTER, useJournalFilter } from './use-journal-filter';
import { useTimeline } from './use-timeline';

export function JournalScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useJournalFilter();
  const searchTerms = useMemo(() => parseSearchTerms(query), [query]);
  const timeline = useTimeline({ ...filter, searchTerms });
  const drafts = useDrafts();

  const hasFilter = Object.values(filter).some((value) => value !== null);
  const hasCriteria = hasFilter || searchTerms.length > 0;
  const hasNoEntries = !timeline.isLoading && timeline.entries.length === 0;

  if (!drafts || timeline.isPending) return <ScreenFrame header={<JournalHeader />} />;
  if (hasNoEntries && !hasCriteria && drafts.length === 0) return <EmptyJournalPage />;

  const noMatchState = (
    <EmptyState
      icon="search"
      title="Nothing matches"
      message={hasFilter ? 'Try with fewer filters.' : 'Try another word, or just part of one.'}
    >
      {hasFilter && (
        <Button
          label="Clear filters"
          tone="accent"
          onPress={() => setFilter(EMPTY_JOURNAL_FILTER)}
        />
      )}
    </EmptyState>
  );

  return (
    <ScreenFrame header={<JournalHeader />}>
      <SearchField onSearch={setQuery} />
      <JournalFilters filter={filter} onChange={setFilter} />
      <TimelineList
        timeline={timeline}
        searchTerms={searchTerms}
        ListHeaderComponent={
          <>{!hasCriteria && drafts.map((draft) => <DraftCard key={draft.id} draft={draft} />)}</>
        }
        ListEmptyComponent={hasNoEntries && hasCriteria ? noMatchState : null}
        ListFooterComponent={HiddenEntriesRow}
      />
    </ScreenFrame>
  );
}
