import { type ReactNode, useState } from 'react';

import { useCurrentDate } from '@/application/date/use-current-date';
import { useRuntime } from '@/application/runtime/runtime';
import { countDays, type DateRange, getTrailingRange } from '@/domain/calendar-date';
import { setRangeBound } from '@/domain/summary-range';
import { Button } from '@/shared/components/button';
import { Chip, ChipGroup } from '@/shared/components/chip';
import { ListRow } from '@/shared/components/list-row';
import { RowGroup } from '@/shared/components/row-group';
import { Sheet } from '@/shared/components/sheet';
import { formatDate } from '@/shared/format/date-format';

const PRESETS = [
  { dayCount: 7, label: 'Last 7 days' },
  { dayCount: 14, label: 'Last 14 days' },
  { dayCount: 30, label: 'Last 30 days' },
  { dayCount: 90, label: 'Last 90 days' },
  { dayCount: 365, label: 'Past year' },
];

const BOUNDS = ['startDate', 'endDate'] as const;
const BOUND_LABELS: Record<keyof DateRange, string> = {
  startDate: 'First day',
  endDate: 'Last day',
};

interface RangeSheetProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

export function RangeSheet({ range, onChange, onClose }: RangeSheetProps): ReactNode {
  const { DateTimePicker } = useRuntime();
  const currentDate = useCurrentDate();
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);
  return (
    <>
      <Sheet title="Which days?" onClose={onClose}>
        <ChipGroup role="radiogroup" aria-label="Recent days">
          {PRESETS.map(({ dayCount, label }) => (
            <Chip
              key={dayCount}
              role="radio"
              label={label}
              isSelected={range.endDate === currentDate && countDays(range) === dayCount}
              onPress={() => onChange(getTrailingRange(currentDate, dayCount))}
            />
          ))}
        </ChipGroup>
        <RowGroup>
          {BOUNDS.map((bound) => (
            <ListRow
              key={bound}
              label={BOUND_LABELS[bound]}
              value={formatDate(range[bound], 'longDate')}
              onPress={() => setEditedBound(bound)}
            />
          ))}
        </RowGroup>
        <Button label="Done" onPress={onClose} />
      </Sheet>
      {editedBound && (
        <DateTimePicker
          mode="date"
          title={BOUND_LABELS[editedBound]}
          initialValue={range[editedBound]}
          maximumDate={currentDate}
          onConfirm={(date) => onChange(setRangeBound(range, editedBound, date))}
          onClose={() => setEditedBound(null)}
        />
      )}
    </>
  );
}
