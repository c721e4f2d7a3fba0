import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentDate } from '@/application/date/use-current-date';
import { useScreenQuery } from '@/application/runtime/use-screen-query';
import { type CalendarDate, getMonthRange, getYear } from '@/domain/calendar-date';
import { listMonthStartDates } from '@/domain/month-grid';
import { listRecordYears } from '@/infrastructure/database/statistics-repository';
import { Button } from '@/shared/components/button';
import { Chip, ChipGroup } from '@/shared/components/chip';
import { Sheet } from '@/shared/components/sheet';
import { formatDate } from '@/shared/format/date-format';
import { SPACING } from '@/shared/theme/metrics';

interface MonthSheetProps {
  selectedDate: CalendarDate;
  onSelectMonth: (date: CalendarDate) => void;
  onClose: () => void;
}

/** Offers the months of the current year, the selected year and every year that has a record. */
export function MonthSheet({ selectedDate, onSelectMonth, onClose }: MonthSheetProps): ReactNode {
  const currentDate = useCurrentDate();
  const [selectedYear, setSelectedYear] = useState(getYear(selectedDate));
  const recordYears = useScreenQuery(['recordYears'], ({ database }) => listRecordYears(database));
  if (!recordYears) return null;

  const years = [...new Set([...recordYears, getYear(selectedDate), getYear(currentDate)])].sort();
  const selectedStartDate = getMonthRange(selectedDate).startDate;

  return (
    <Sheet title="Go to a month" onClose={onClose}>
      <ChipGroup role="radiogroup" aria-label="Year">
        {years.map((year) => (
          <Chip
            key={year}
            role="radio"
            label={year}
            isSelected={year === selectedYear}
            onPress={() => setSelectedYear(year)}
          />
        ))}
      </ChipGroup>
      <View style={styles.months}>
        {listMonthStartDates(selectedYear).map((startDate) => (
          <Button
            key={startDate}
            label={formatDate(startDate, 'shortMonth')}
            aria-label={formatDate(startDate, 'monthYear')}
            tone={startDate === selectedStartDate ? 'primary' : 'neutral'}
            isCompact
            disabled={startDate > currentDate}
            style={styles.month}
            onPress={() => {
              onClose();
              onSelectMonth(startDate);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  month: { flexBasis: '30%', flexGrow: 1, paddingHorizontal: SPACING.xs },
});
