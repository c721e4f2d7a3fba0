import { type DateRange, isDateInRange } from './calendar-date';
import { type Entry, GRIEF_STAGES } from './entry';
import { buildMoodSeries, getAverageScore, type MoodPoint, type MoodSeries } from './mood-series';
import type { EmotionCount, StageCount } from './statistics';
import { splitRange } from './summary-range';
import { createTextSchema } from './text';

export const SUMMARY_EMOTION_COUNT = 6;
const MAX_SUMMARY_NOTE_LENGTH = 2_000;

export const summaryNoteSchema = createTextSchema('The note', MAX_SUMMARY_NOTE_LENGTH).trim();

export interface SummaryEntry extends Pick<
  Entry,
  'id' | 'entryDate' | 'title' | 'stage' | 'promptId'
> {
  /** `null` unless the writer includes bodies. */
  body: string | null;
}

/** What is stored for `range`. */
export interface SummaryRecords {
  range: DateRange;
  hasBodies: boolean;
  entries: SummaryEntry[];
  moodPoints: MoodPoint[];
  emotionCounts: EmotionCount[];
  /** What the writer would like to talk about, or an empty string. */
  note: string;
}

export interface SummaryOptions {
  includesChart: boolean;
  excludedEntryIds: ReadonlySet<string>;
}

export interface PeriodMood {
  /** `null` for the first half of a single day. */
  range: DateRange | null;
  checkInCount: number;
  /** `null` without a check-in. */
  averageScore: number | null;
}

/** Everything that the preview and the PDF show. */
export interface TherapistSummary {
  range: DateRange;
  overallMood: PeriodMood;
  firstHalfMood: PeriodMood;
  secondHalfMood: PeriodMood;
  /** `null` when the chart is turned off or has no point. */
  moodSeries: MoodSeries | null;
  /** The number of `entries` for every stage, zero included, highest first. */
  stageCounts: StageCount[];
  emotionCounts: EmotionCount[];
  note: string;
  entries: SummaryEntry[];
}

function computePeriodMood(moodPoints: MoodPoint[], range: DateRange | null): PeriodMood {
  const periodPoints = range ? moodPoints.filter(({ date }) => isDateInRange(date, range)) : [];
  return {
    range,
    checkInCount: periodPoints.length,
    averageScore: periodPoints.length > 0 ? getAverageScore(periodPoints) : null,
  };
}

function countStages(entries: SummaryEntry[]): StageCount[] {
  return GRIEF_STAGES.map((stage) => ({
    stage,
    count: entries.filter((entry) => entry.stage === stage).length,
  })).sort((first, second) => second.count - first.count);
}

/** An excluded entry is omitted from the stage counts as well as from the list. */
export function buildTherapistSummary(
  records: SummaryRecords,
  { includesChart, excludedEntryIds }: SummaryOptions,
): TherapistSummary {
  const { range, moodPoints, emotionCounts, note } = records;
  const { firstHalf, secondHalf } = splitRange(range);
  const entries = records.entries.filter(({ id }) => !excludedEntryIds.has(id));
  return {
    range,
    overallMood: computePeriodMood(moodPoints, range),
    firstHalfMood: computePeriodMood(moodPoints, firstHalf),
    secondHalfMood: computePeriodMood(moodPoints, secondHalf),
    moodSeries: includesChart && moodPoints.length > 0 ? buildMoodSeries(moodPoints, range) : null,
    stageCounts: countStages(entries),
    emotionCounts,
    note,
    entries,
  };
}

export function isSummaryEmpty({ entries, overallMood, note }: TherapistSummary): boolean {
  return entries.length === 0 && overallMood.checkInCount === 0 && note === '';
}
