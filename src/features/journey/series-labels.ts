import { MOOD_LABELS } from '@/content/labels';
import { addDays, type CalendarDate, countDays, listDates } from '@/domain/calendar-date';
import {
  getAxisPosition,
  type MoodSeries,
  roundScore,
  type SeriesInterval,
  type SeriesPoint,
} from '@/domain/mood-series';
import { formatCount } from '@/domain/text';
import { type DateFormatName, formatDate, formatDateRange } from '@/shared/format/date-format';

const MAX_WEEKDAY_TICK_COUNT = 7;

export const INTERVAL_CAPTIONS: Record<SeriesInterval, string | null> = {
  day: null,
  week: 'Each point is a week’s average.',
  month: 'Each point is a month’s average.',
};

const PERIOD_FORMATS: Record<SeriesInterval, DateFormatName> = {
  day: 'weekdayDayMonth',
  week: 'shortDayMonth',
  month: 'monthYear',
};

export interface AxisTick {
  /** From 0 to 1, as `SeriesPoint.position`. */
  position: number;
  label: string;
}

/** Returns a tick for each day of a short range; otherwise for the first, middle and last day. */
export function listAxisTicks({ range, interval }: MoodSeries): AxisTick[] {
  const createTick = (date: CalendarDate, formatName: DateFormatName): AxisTick => ({
    position: getAxisPosition({ startDate: date, endDate: date }, range),
    label: formatDate(date, formatName),
  });
  const dayCount = countDays(range);
  if (dayCount <= MAX_WEEKDAY_TICK_COUNT) {
    return listDates(range).map((date) => createTick(date, 'shortWeekday'));
  }
  const middleDate = addDays(range.startDate, Math.floor((dayCount - 1) / 2));
  return [range.startDate, middleDate, range.endDate].map((date) =>
    createTick(date, interval === 'month' ? 'shortMonthYear' : 'shortDayMonth'),
  );
}

export function formatPeriod(point: SeriesPoint, interval: SeriesInterval): string {
  return formatDateRange(point, PERIOD_FORMATS[interval]);
}

/** Rounds half up to one decimal. `toFixed` alone would format 2.05 as "2.0". */
export function formatScore(averageScore: number): string {
  return (Math.round(averageScore * 10) / 10).toFixed(1);
}

export function formatAverage({ averageScore, checkInCount }: SeriesPoint): string {
  return `${formatScore(averageScore)} of 5, from ${formatCount(checkInCount, 'check-in')}`;
}

export function describePoint(point: SeriesPoint, interval: SeriesInterval): string {
  const value =
    interval === 'day' ? MOOD_LABELS[roundScore(point.averageScore)] : formatAverage(point);
  return `${formatPeriod(point, interval)}: ${value}`;
}

/** Returns the text equivalent of the chart. */
export function describeSeries({ range, interval, runs }: MoodSeries): string {
  const pointDescriptions = runs.flat().map((point) => describePoint(point, interval));
  return [`Mood chart, ${formatDateRange(range, 'longDate')}`, ...pointDescriptions].join('. ');
}
