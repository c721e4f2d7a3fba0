import {
  addDays,
  type CalendarDate,
  clampDate,
  countDays,
  type DateRange,
  DAYS_PER_WEEK,
  getDayNumber,
  getMonthRange,
  getTrailingRange,
} from './calendar-date';
import type { MoodLog, MoodScore } from './mood-log';

const MAX_DAILY_DAY_COUNT = 45;
const MAX_WEEKLY_DAY_COUNT = 45 * DAYS_PER_WEEK;

/** One check-in. */
export type MoodPoint = Pick<MoodLog, 'date' | 'score'>;

export type SeriesInterval = 'day' | 'week' | 'month';

/** The check-ins of one day, week or month, which is clipped to the range of the series. */
export interface SeriesPoint extends DateRange {
  /** The period's midpoint on the time axis: 0 is the first day of the range and 1 the last. */
  position: number;
  averageScore: number;
  checkInCount: number;
}

export interface MoodSeries {
  range: DateRange;
  interval: SeriesInterval;
  /** Each run holds consecutive periods. A period without a check-in ends a run. */
  runs: SeriesPoint[][];
}

interface PeriodGroup {
  period: DateRange;
  moodPoints: MoodPoint[];
}

/** `moodPoints` must not be empty. */
export function getAverageScore(moodPoints: readonly MoodPoint[]): number {
  return moodPoints.reduce((sum, { score }) => sum + score, 0) / moodPoints.length;
}

/** Returns the score that is nearest to an average of scores. */
export function roundScore(averageScore: number): MoodScore {
  return Math.round(averageScore) as MoodScore;
}

function selectInterval(range: DateRange): SeriesInterval {
  const dayCount = countDays(range);
  if (dayCount <= MAX_DAILY_DAY_COUNT) return 'day';
  return dayCount <= MAX_WEEKLY_DAY_COUNT ? 'week' : 'month';
}

function getPeriod(date: CalendarDate, interval: SeriesInterval, range: DateRange): DateRange {
  if (interval === 'day') return { startDate: date, endDate: date };
  if (interval === 'month') return getMonthRange(date);
  // Weeks count back from range.endDate, so the latest week is always complete.
  const daysToWeekEnd = (getDayNumber(range.endDate) - getDayNumber(date)) % DAYS_PER_WEEK;
  return getTrailingRange(addDays(date, daysToWeekEnd), DAYS_PER_WEEK);
}

function groupByPeriod(
  moodPoints: readonly MoodPoint[],
  interval: SeriesInterval,
  range: DateRange,
): PeriodGroup[] {
  const groups: PeriodGroup[] = [];
  for (const moodPoint of moodPoints) {
    const group = groups.at(-1);
    if (group && moodPoint.date <= group.period.endDate) group.moodPoints.push(moodPoint);
    else
      groups.push({ period: getPeriod(moodPoint.date, interval, range), moodPoints: [moodPoint] });
  }
  return groups;
}

/** Maps the midpoint of `period` to the time axis of `range`, from 0 to 1. */
export function getAxisPosition(period: DateRange, range: DateRange): number {
  const axisLength = countDays(range) - 1;
  if (axisLength === 0) return 0.5;
  const midpoint = (getDayNumber(period.startDate) + getDayNumber(period.endDate)) / 2;
  return (midpoint - getDayNumber(range.startDate)) / axisLength;
}

function createSeriesPoint({ period, moodPoints }: PeriodGroup, range: DateRange): SeriesPoint {
  const startDate = clampDate(period.startDate, range);
  const endDate = clampDate(period.endDate, range);
  return {
    startDate,
    endDate,
    position: getAxisPosition({ startDate, endDate }, range),
    averageScore: getAverageScore(moodPoints),
    checkInCount: moodPoints.length,
  };
}

/** `moodPoints` must lie in `range`, in date order. The length of `range` sets the interval. */
export function buildMoodSeries(moodPoints: readonly MoodPoint[], range: DateRange): MoodSeries {
  const interval = selectInterval(range);
  const runs: SeriesPoint[][] = [];
  for (const group of groupByPeriod(moodPoints, interval, range)) {
    const point = createSeriesPoint(group, range);
    const run = runs.at(-1);
    if (run?.at(-1)?.endDate === addDays(point.startDate, -1)) run.push(point);
    else runs.push([point]);
  }
  return { range, interval, runs };
}

export function findNearestPoint(
  points: readonly SeriesPoint[],
  position: number,
): SeriesPoint | undefined {
  const distances = points.map((point) => Math.abs(point.position - position));
  return points[distances.indexOf(Math.min(...distances))];
}
