import type { Anniversary } from '@/domain/anniversary';
import { addDays, type CalendarDate } from '@/domain/calendar-date';
import type { LovedOne } from '@/domain/loved-one';
import { formatDate } from '@/shared/format/date-format';

export function formatAnniversaryTitle({ lovedOne, kind }: Anniversary): string {
  const { name, birthDate, deathDate } = lovedOne;
  if (birthDate === deathDate) return `Remembering ${name}`;
  return kind === 'birth' ? `${name}’s birthday` : `The anniversary of losing ${name}`;
}

export function formatUpcomingDate(date: CalendarDate, currentDate: CalendarDate): string {
  if (date === currentDate) return 'Today';
  if (date === addDays(currentDate, 1)) return 'Tomorrow';
  return formatDate(date, 'weekdayDayMonth');
}

/** Returns for example "March 4 and November 2". */
export function formatAnnualDates({ birthDate, deathDate }: LovedOne): string {
  const dateTexts = [birthDate, deathDate]
    .filter((date) => date !== null)
    .map((date) => formatDate(date, 'dayMonth'));
  return [...new Set(dateTexts)].join(' and ');
}
