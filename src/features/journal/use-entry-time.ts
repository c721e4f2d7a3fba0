import { useRuntime } from '@/application/runtime/runtime';
import { convertToLocalDateTime, type Timestamp } from '@/domain/local-time';
import { formatTime } from '@/shared/format/date-format';

/** Returns the local time of day of `createdAt`, formatted for display. */
export function useEntryTime(createdAt: Timestamp): string {
  return formatTime(convertToLocalDateTime(Date.parse(createdAt), useRuntime().clock).time);
}
