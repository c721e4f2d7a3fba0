import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useCurrentDate } from '@/application/date/use-current-date';
import { usePlanAccess } from '@/application/plan/plan-access';
import {
  type CalendarDate,
  calendarDateSchema,
  clampDate,
  getMonthRange,
} from '@/domain/calendar-date';
import { isDateVisible } from '@/domain/plan-access';
import { DayHeading } from '@/features/journal/day-heading';
import { MoodCheckIn } from '@/features/mood/mood-check-in';
import { Card } from '@/shared/components/card';
import { IconButton } from '@/shared/components/icon-button';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';

import { DayEntries } from './day-entries';
import { LockedHistory } from './locked-history';
import { MonthGrid } from './month-grid';
import { MonthHeader } from './month-header';

const MIN_CALENDAR_DATE = '1900-01-01';

function CalendarPage({ initialDate }: { initialDate: CalendarDate | undefined }): ReactNode {
  const currentDate = useCurrentDate();
  const access = usePlanAccess();
  const [requestedDate, setRequestedDate] = useState(initialDate ?? currentDate);
  const selectedDate = clampDate(requestedDate, {
    startDate: MIN_CALENDAR_DATE,
    endDate: currentDate,
  });
  const isToday = selectedDate === currentDate;

  const header = (
    <ScreenHeader title="Calendar">
      {!isToday && (
        <IconButton
          icon="today"
          label="Go to today"
          onPress={() => setRequestedDate(currentDate)}
        />
      )}
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <MonthHeader
        selectedDate={selectedDate}
        // Selects the month's latest day: if the plan shows any of its days, it shows that one.
        onSelectMonth={(date) => setRequestedDate(clampDate(currentDate, getMonthRange(date)))}
      />
      <MonthGrid selectedDate={selectedDate} onSelectDate={setRequestedDate} />
      <DayHeading date={selectedDate} />
      {isDateVisible(access, selectedDate) ? (
        <>
          <DayEntries date={selectedDate} />
          <MoodCheckIn
            date={selectedDate}
            title={isToday ? 'How is today feeling?' : 'How did this day feel?'}
          />
        </>
      ) : (
        <Card>
          <LockedHistory title="This day is further back" />
        </Card>
      )}
    </Screen>
  );
}

export function CalendarScreen(): ReactNode {
  const initialDate = calendarDateSchema.safeParse(useLocalSearchParams().date).data;
  return <CalendarPage key={initialDate} initialDate={initialDate} />;
}
