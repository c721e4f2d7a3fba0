import type { Runtime } from '@/application/runtime/runtime';
import type { DateRange } from '@/domain/calendar-date';
import { SUMMARY_EMOTION_COUNT, type SummaryRecords } from '@/domain/therapist-summary';
import { listEmotionCounts, listMoodPoints } from '@/infrastructure/database/statistics-repository';
import { listSummaryEntries } from '@/infrastructure/database/summary-repository';
import { readSummaryNote } from '@/infrastructure/storage/summary-note-repository';

export async function readSummaryRecords(
  { database, keyValueStore }: Runtime,
  range: DateRange,
  includesBodies: boolean,
): Promise<SummaryRecords> {
  const [entries, moodPoints, emotionCounts, note] = await Promise.all([
    listSummaryEntries(database, range, includesBodies),
    listMoodPoints(database, range),
    listEmotionCounts(database, range, SUMMARY_EMOTION_COUNT),
    readSummaryNote(keyValueStore),
  ]);
  return { range, hasBodies: includesBodies, entries, moodPoints, emotionCounts, note };
}
