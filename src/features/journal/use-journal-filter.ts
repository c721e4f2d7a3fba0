import { useState } from 'react';

import { useLovedOnes } from '@/application/loved-ones/use-loved-ones';
import type { TimelineFilter } from '@/infrastructure/database/timeline-repository';

export type JournalFilter = Required<Pick<TimelineFilter, 'stage' | 'lovedOneId' | 'moodScore'>>;

export const EMPTY_JOURNAL_FILTER: JournalFilter = {
  stage: null,
  lovedOneId: null,
  moodScore: null,
};

/** The filter's state. `lovedOneId` becomes `null` when that loved one's page is removed. */
export function useJournalFilter(): [JournalFilter, (filter: JournalFilter) => void] {
  const [filter, setFilter] = useState(EMPTY_JOURNAL_FILTER);
  const lovedOne = useLovedOnes()?.find(({ id }) => id === filter.lovedOneId);
  return [{ ...filter, lovedOneId: lovedOne?.id ?? null }, setFilter];
}
