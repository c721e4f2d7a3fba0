import { type ReactNode, useState } from 'react';

import { useCurrentDate } from '@/application/date/use-current-date';
import { addMonths, countDays } from '@/domain/calendar-date';
import { formatCount } from '@/domain/text';
import { ListRow } from '@/shared/components/list-row';
import { RowGroup } from '@/shared/components/row-group';
import { SwitchRow } from '@/shared/components/switch-row';
import { formatDateRange } from '@/shared/format/date-format';

import { NoteSheet } from './note-sheet';
import { RangeSheet } from './range-sheet';
import { SUMMARY_LABELS } from './summary-labels';
import type { SummarySelection } from './use-summary-preview';

/** A range that starts within this many months is unambiguous without its years. */
const RECENT_MONTH_COUNT = 6;

interface SelectionRowsProps {
  selection: SummarySelection;
  /** `undefined` until it has been read. */
  note: string | undefined;
  onChange: (changes: Partial<SummarySelection>) => void;
}

export function SelectionRows({ selection, note, onChange }: SelectionRowsProps): ReactNode {
  const currentDate = useCurrentDate();
  const [openSheet, setOpenSheet] = useState<'range' | 'note' | null>(null);
  const isRecent = selection.range.startDate > addMonths(currentDate, -RECENT_MONTH_COUNT);
  const rangeText = formatDateRange(selection.range, isRecent ? 'shortDayMonth' : 'shortDate');
  const dayCountText = formatCount(countDays(selection.range), 'day');
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="calendar"
          label={rangeText}
          value={dayCountText}
          aria-label={`Dates: ${rangeText}, ${dayCountText}`}
          onPress={() => setOpenSheet('range')}
        />
        <SwitchRow
          icon="text"
          label="Include what I wrote"
          description={
            selection.includesBodies ? 'The full text is shown' : 'Only titles are shown'
          }
          value={selection.includesBodies}
          onChange={(includesBodies) => onChange({ includesBodies })}
        />
        <SwitchRow
          icon="journey"
          label="Include mood chart"
          value={selection.includesChart}
          onChange={(includesChart) => onChange({ includesChart })}
        />
        <ListRow
          icon="message"
          label={SUMMARY_LABELS.note}
          description={note ? 'Your note is included' : undefined}
          onPress={() => setOpenSheet('note')}
        />
      </RowGroup>
      {openSheet === 'range' && (
        <RangeSheet
          range={selection.range}
          onChange={(range) => onChange({ range })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'note' && note !== undefined && (
        <NoteSheet storedNote={note} onClose={closeSheet} />
      )}
    </>
  );
}
