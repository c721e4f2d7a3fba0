import { useCurrentDate } from '@/application/date/use-current-date';
import { useRuntime } from '@/application/runtime/runtime';
import { isSameYear } from '@/domain/calendar-date';
import { convertToLocalDateTime, type Timestamp } from '@/domain/local-time';
import { formatDate } from '@/shared/format/date-format';

/** Returns for example "Added Jan 2". */
export function useAddedDateText(createdAt: Timestamp): string {
  const { date } = convertToLocalDateTime(Date.parse(createdAt), useRuntime().clock);
  const formatName = isSameYear(date, useCurrentDate()) ? 'shortDayMonth' : 'shortDate';
  return `Added ${formatDate(date, formatName)}`;
}
