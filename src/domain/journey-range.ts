import {
  addDays,
  addMonths,
  type CalendarDate,
  type DateRange,
  getTrailingRange,
} from './calendar-date';

export const JOURNEY_RANGE_NAMES = ['week', 'month', 'quarter', 'all'] as const;
export type JourneyRangeName = (typeof JOURNEY_RANGE_NAMES)[number];

/** No valid date sorts before this one. */
const MIN_DATE = '0000-01-01';

export function getJourneyRange(rangeName: JourneyRangeName, currentDate: CalendarDate): DateRange {
  switch (rangeName) {
    case 'week':
      return getTrailingRange(currentDate, 7);
    case 'month':
      return getTrailingRange(currentDate, 30);
    case 'quarter':
      return { startDate: addDays(addMonths(currentDate, -3), 1), endDate: currentDate };
    case 'all':
      return { startDate: MIN_DATE, endDate: currentDate };
  }
}

/** Returns the time axis of `range`. For "all", it starts at the first check-in. */
export function getAxisRange(range: DateRange, firstCheckInDate = range.endDate): DateRange {
  return range.startDate === MIN_DATE ? { ...range, startDate: firstCheckInDate } : range;
}
