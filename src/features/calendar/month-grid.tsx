import { getCalendars, Weekday } from 'expo-localization';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { useCurrentDate } from '@/application/date/use-current-date';
import { usePlanAccess } from '@/application/plan/plan-access';
import {
  type CalendarDate,
  DAYS_PER_WEEK,
  getMonthRange,
  isDateInRange,
} from '@/domain/calendar-date';
import { listMonthWeeks } from '@/domain/month-grid';
import { isDateVisible } from '@/domain/plan-access';
import { Card } from '@/shared/components/card';
import { Text } from '@/shared/components/text';
import { formatDate } from '@/shared/format/date-format';
import { MIN_TOUCH_SIZE, SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { DayCell } from './day-cell';
import { MonthLegend } from './month-legend';
import { useMonthMarks } from './use-month-marks';

interface MonthGridProps {
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

/** The month of `selectedDate`, in weeks that start on the phone's first weekday. */
export function MonthGrid({ selectedDate, onSelectDate }: MonthGridProps): ReactNode {
  const styles = useStyles();
  const currentDate = useCurrentDate();
  const access = usePlanAccess();
  const month = getMonthRange(selectedDate);
  const marks = useMonthMarks(month);
  const weeks = useMemo(
    () => listMonthWeeks(month.startDate, getCalendars()[0].firstWeekday ?? Weekday.SUNDAY),
    [month.startDate],
  );

  function renderDay(date: CalendarDate): ReactNode {
    if (!isDateInRange(date, month)) return <View key={date} style={styles.column} />;
    return (
      <DayCell
        key={date}
        date={date}
        score={marks?.scores.get(date)}
        entryCount={marks?.entryCounts.get(date) ?? 0}
        isSelected={date === selectedDate}
        isToday={date === currentDate}
        isFuture={date > currentDate}
        isLocked={!isDateVisible(access, date)}
        onSelect={onSelectDate}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.weekdayRow}>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="mono"
            color="textMuted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.column}
          >
            {formatDate(date, 'shortWeekday')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.weekRow}>
          {week.map(renderDay)}
        </View>
      ))}
      <MonthLegend marks={marks} />
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  // On a narrow phone the card extends into the gutter, to keep each day a full touch target.
  card: {
    width: '100%',
    minWidth: DAYS_PER_WEEK * MIN_TOUCH_SIZE + 2 * SPACING.xs,
    alignSelf: 'center',
    gap: 0,
    padding: 3,
  },
  weekdayRow: { flexDirection: 'row', paddingVertical: 10 },
  weekRow: {
    flexDirection: 'row',
    paddingVertical: 1,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceMuted,
  },
  column: { flex: 1 },
}));
