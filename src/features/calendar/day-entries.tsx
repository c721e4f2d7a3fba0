import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CalendarDate } from '@/domain/calendar-date';
import { TimelineRow } from '@/features/journal/timeline-row';
import { useTimeline } from '@/features/journal/use-timeline';
import { Button } from '@/shared/components/button';

export function DayEntries({ date }: { date: CalendarDate }): ReactNode {
  const { entries, hasNextPage, loadNextPage } = useTimeline({ entryDate: date });
  if (entries.length === 0) return null;
  return (
    <View>
      {entries.map((entry) => (
        <TimelineRow key={entry.id} entry={entry} />
      ))}
      {hasNextPage && <Button label="Show more entries" tone="plain" onPress={loadNextPage} />}
    </View>
  );
}
