import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useScreenQuery } from '@/application/runtime/use-screen-query';
import { readSummaryRecords } from '@/application/summary/read-summary-records';
import type { DateRange } from '@/domain/calendar-date';
import {
  buildTherapistSummary,
  type SummaryEntry,
  type SummaryOptions,
  type TherapistSummary,
} from '@/domain/therapist-summary';

export interface SummarySelection extends SummaryOptions {
  range: DateRange;
  includesBodies: boolean;
}

export interface SummaryPreview {
  summary: TherapistSummary;
  /** Every entry in the range, including those that the writer left out. */
  rangeEntries: SummaryEntry[];
  /** True while the previous selection is still displayed. */
  isOutdated: boolean;
}

/** Returns `undefined` until the first read completes. */
export function useSummaryPreview(selection: SummarySelection): SummaryPreview | undefined {
  const { range, includesBodies, includesChart, excludedEntryIds } = selection;
  const records = useScreenQuery(
    ['summary', range, includesBodies],
    (runtime) => readSummaryRecords(runtime, range, includesBodies),
    { gcTime: 0, placeholderData: keepPreviousData },
  );
  const summary = useMemo(
    () => records && buildTherapistSummary(records, { includesChart, excludedEntryIds }),
    [records, includesChart, excludedEntryIds],
  );
  if (!records || !summary) return undefined;
  return {
    summary,
    rangeEntries: records.entries,
    isOutdated:
      records.hasBodies !== includesBodies ||
      records.range.startDate !== range.startDate ||
      records.range.endDate !== range.endDate,
  };
}
