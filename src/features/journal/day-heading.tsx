import { memo, type ReactNode } from 'react';

import { useCurrentDate } from '@/application/date/use-current-date';
import { addDays, type CalendarDate, isSameYear } from '@/domain/calendar-date';
import { RuledHeading } from '@/shared/components/ruled-heading';
import { formatDate } from '@/shared/format/date-format';

export const DayHeading = memo(function DayHeading({ date }: { date: CalendarDate }): ReactNode {
  const currentDate = useCurrentDate();
  if (date === currentDate || date === addDays(currentDate, -1)) {
    return (
      <RuledHeading
        title={date === currentDate ? 'Today' : 'Yesterday'}
        detail={formatDate(date, 'shortWeekdayDayMonth')}
      />
    );
  }
  return (
    <RuledHeading
      title={formatDate(date, 'weekday')}
      detail={formatDate(date, isSameYear(date, currentDate) ? 'shortDayMonth' : 'shortDate')}
    />
  );
});
