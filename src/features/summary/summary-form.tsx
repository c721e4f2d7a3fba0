import { type ReactNode, useCallback, useState } from 'react';

import { useCurrentDate } from '@/application/date/use-current-date';
import { getTrailingRange } from '@/domain/calendar-date';
import { DEFAULT_SUMMARY_DAY_COUNT } from '@/domain/summary-range';

import { ExportButtons } from './export-buttons';
import { PreviewList } from './preview/preview-list';
import { SelectionRows } from './selection-rows';
import { type SummarySelection, useSummaryPreview } from './use-summary-preview';

export function SummaryForm(): ReactNode {
  const currentDate = useCurrentDate();
  const [selection, setSelection] = useState<SummarySelection>({
    range: getTrailingRange(currentDate, DEFAULT_SUMMARY_DAY_COUNT),
    includesBodies: false,
    includesChart: true,
    excludedEntryIds: new Set(),
  });
  const preview = useSummaryPreview(selection);

  function updateSelection(changes: Partial<SummarySelection>): void {
    setSelection((previous) => ({ ...previous, ...changes }));
  }

  const toggleEntry = useCallback((entryId: string): void => {
    setSelection((previous) => {
      const excludedEntryIds = new Set(previous.excludedEntryIds);
      if (excludedEntryIds.has(entryId)) excludedEntryIds.delete(entryId);
      else excludedEntryIds.add(entryId);
      return { ...previous, excludedEntryIds };
    });
  }, []);

  return (
    <>
      <PreviewList preview={preview} onToggleEntry={toggleEntry}>
        <SelectionRows
          selection={selection}
          note={preview?.summary.note}
          onChange={updateSelection}
        />
      </PreviewList>
      <ExportButtons summary={preview?.isOutdated ? undefined : preview?.summary} />
    </>
  );
}
