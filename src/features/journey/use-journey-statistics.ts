import { keepPreviousData } from '@tanstack/react-query';

import { useScreenQuery } from '@/application/runtime/use-screen-query';
import type { DateRange } from '@/domain/calendar-date';
import { getAxisRange } from '@/domain/journey-range';
import { buildMoodSeries, getAverageScore, type MoodSeries } from '@/domain/mood-series';
import type { EmotionCount, EntryTotals, StageCount } from '@/domain/statistics';
import type { SqlExecutor } from '@/infrastructure/database/sql-database';
import {
  countMoodLogs,
  getEntryTotals,
  listEmotionCounts,
  listMoodPoints,
  listStageCounts,
} from '@/infrastructure/database/statistics-repository';

const EMOTION_LIMIT = 8;

export interface JourneyStatistics extends EntryTotals {
  series: MoodSeries;
  checkInCount: number;
  /** Includes the check-ins outside the range. */
  totalCheckInCount: number;
  averageScore: number | null;
  stageCounts: StageCount[];
  emotionCounts: EmotionCount[];
}

async function readJourneyStatistics(
  executor: SqlExecutor,
  range: DateRange,
): Promise<JourneyStatistics> {
  const moodPoints = await listMoodPoints(executor, range);
  return {
    ...(await getEntryTotals(executor, range)),
    series: buildMoodSeries(moodPoints, getAxisRange(range, moodPoints[0]?.date)),
    checkInCount: moodPoints.length,
    totalCheckInCount: await countMoodLogs(executor),
    averageScore: moodPoints.length > 0 ? getAverageScore(moodPoints) : null,
    stageCounts: await listStageCounts(executor, range),
    emotionCounts: await listEmotionCounts(executor, range, EMOTION_LIMIT),
  };
}

/** Returns the previous range's statistics while `range` loads, which keeps the layout still. */
export function useJourneyStatistics(range: DateRange): JourneyStatistics | undefined {
  return useScreenQuery(
    ['journeyStatistics', range],
    ({ database }) => readJourneyStatistics(database, range),
    { placeholderData: keepPreviousData },
  );
}
