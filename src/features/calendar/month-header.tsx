import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentDate } from '@/application/date/use-current-date';
import { addMonths, type CalendarDate, getMonthRange } from '@/domain/calendar-date';
import { Icon } from '@/shared/components/icon';
import { IconButton } from '@/shared/components/icon-button';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { formatDate } from '@/shared/format/date-format';
import { useAnnouncement } from '@/shared/hooks/use-announcement';
import { MIN_TOUCH_SIZE, SPACING } from '@/shared/theme/metrics';

import { MonthSheet } from './month-sheet';

interface MonthHeaderProps {
  selectedDate: CalendarDate;
  /** Receives any date of the month. */
  onSelectMonth: (date: CalendarDate) => void;
}

export function MonthHeader({ selectedDate, onSelectMonth }: MonthHeaderProps): ReactNode {
  const currentDate = useCurrentDate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const monthLabel = formatDate(selectedDate, 'monthYear');
  useAnnouncement(monthLabel);

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={`${monthLabel}, choose a month`}
        style={styles.monthButton}
        onPress={() => setIsSheetOpen(true)}
      >
        <Text variant="title" maxFontSizeMultiplier={1.2} style={styles.monthLabel}>
          {monthLabel}
        </Text>
        <Icon name="chevronDown" size={20} color="textMuted" />
      </Touchable>
      <IconButton
        icon="chevronLeft"
        label="Previous month"
        onPress={() => onSelectMonth(addMonths(selectedDate, -1))}
      />
      <IconButton
        icon="chevronRight"
        label="Next month"
        disabled={getMonthRange(selectedDate).endDate >= currentDate}
        onPress={() => onSelectMonth(addMonths(selectedDate, 1))}
      />
      {isSheetOpen && (
        <MonthSheet
          selectedDate={selectedDate}
          onSelectMonth={onSelectMonth}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  monthButton: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  monthLabel: { flexShrink: 1 },
});
