import { MOOD_LABELS, STAGE_LABELS } from '@/content/labels';
import { countDays, isSameYear } from '@/domain/calendar-date';
import { formatCount, formatNumber } from '@/domain/text';
import type { PeriodMood, TherapistSummary } from '@/domain/therapist-summary';
import { formatScore } from '@/features/journey/series-labels';
import { formatDateRange } from '@/shared/format/date-format';

/** The words that the preview and the PDF have in common. */
export const SUMMARY_LABELS = {
  title: 'Journal summary',
  note: 'What I’d like to talk about',
  footer:
    'This summary is self-reported. It is not a clinical or risk assessment. Made with Rosemary on the writer’s phone.',
};

export interface MoodStatistic {
  label: string;
  value: string;
  checkInText: string;
  rangeText: string | null;
}

export interface CountTable {
  title: string;
  caption: string;
  rows: { label: string; count: number }[];
}

export function listMoodStatistics(summary: TherapistSummary): MoodStatistic[] {
  const { startDate, endDate } = summary.range;
  const formatName = isSameYear(startDate, endDate) ? 'shortDayMonth' : 'shortDate';
  const createStatistic = (label: string, mood: PeriodMood): MoodStatistic => ({
    label,
    value: mood.averageScore === null ? '–' : formatScore(mood.averageScore),
    checkInText:
      mood.checkInCount === 0 ? 'No check-ins' : formatCount(mood.checkInCount, 'check-in'),
    rangeText: mood.range && formatDateRange(mood.range, formatName),
  });
  return [
    createStatistic('Average mood', summary.overallMood),
    createStatistic('First half', summary.firstHalfMood),
    createStatistic('Second half', summary.secondHalfMood),
  ];
}

export function describeCheckIns({ overallMood, range }: TherapistSummary): string {
  const coverage = `${formatNumber(overallMood.checkInCount)} of ${formatCount(countDays(range), 'day')}`;
  return `Checked in on ${coverage}. Mood runs from 1 (${MOOD_LABELS[1]}) to 5 (${MOOD_LABELS[5]}).`;
}

export function createStageTable({ stageCounts }: TherapistSummary): CountTable {
  return {
    title: 'Stages',
    caption: 'Entries, by the writer’s own tags',
    rows: stageCounts.map(({ stage, count }) => ({ label: STAGE_LABELS[stage], count })),
  };
}

export function createEmotionTable({ emotionCounts }: TherapistSummary): CountTable {
  return {
    title: 'Frequent feelings',
    caption: 'Days on which each was named',
    rows: emotionCounts.map(({ emotion, count }) => ({ label: emotion, count })),
  };
}

export function formatEntryCount({ entries }: TherapistSummary): string {
  return formatCount(entries.length, 'entry', 'entries');
}
