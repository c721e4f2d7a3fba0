import { randomUUID } from 'expo-crypto';

import { addDays } from '@/domain/calendar-date';
import type { Entry } from '@/domain/entry';
import { convertToEpochMs, type TimeOfDay, type Timestamp } from '@/domain/local-time';
import { type MoodLog, type MoodScore, moodScoreSchema } from '@/domain/mood-log';
import { insertEntries } from '@/infrastructure/database/entry-repository';
import { insertLovedOnes } from '@/infrastructure/database/loved-one-repository';
import { insertMoodLogs } from '@/infrastructure/database/mood-log-repository';
import type { SqlExecutor } from '@/infrastructure/database/sql-database';
import { type Clock, getCurrentDate } from '@/infrastructure/platform/clock';

import { SAMPLE_ENTRIES } from './sample-entries';
import { createSampleLovedOnes } from './sample-loved-ones';

/** One score per day, going back from today. A dot is a day without a check-in. */
const DAILY_SCORES =
  '2344543432' +
  '32...11223' +
  '3433232212' +
  '.33432.233' +
  '4332211.12' +
  '23.3322.32' +
  '22123..322' +
  '1223.21122' +
  '.2112.2321' +
  '1.121..111';

const EMOTIONS_BY_SCORE: Record<MoodScore, string[]> = {
  1: ['Numb', 'Overwhelmed', 'Angry'],
  2: ['Longing', 'Tired', 'Guilty'],
  3: ['Longing', 'Foggy', 'Tender'],
  4: ['Grateful', 'Tender', 'Relieved'],
  5: ['Calm', 'Grateful', 'Loved'],
};

export async function insertSampleJournal(executor: SqlExecutor, clock: Clock): Promise<void> {
  const currentDate = getCurrentDate(clock);
  const createTimestamp = (date: string, time: TimeOfDay): Timestamp =>
    new Date(Math.min(convertToEpochMs({ date, time }, clock), clock.getEpochMs())).toISOString();

  const moodLogs = [...DAILY_SCORES].flatMap((digit, daysAgo): MoodLog[] => {
    if (digit === '.') return [];
    const date = addDays(currentDate, -daysAgo);
    const score = moodScoreSchema.parse(Number(digit));
    const emotions = EMOTIONS_BY_SCORE[score].slice(0, ((daysAgo + 1) % 3) + 1);
    return [
      {
        id: randomUUID(),
        date,
        score,
        emotions,
        note: '',
        updatedAt: createTimestamp(date, '08:00'),
      },
    ];
  });

  const entries = SAMPLE_ENTRIES.map(({ daysAgo, time, ...fields }): Entry => {
    const entryDate = addDays(currentDate, -daysAgo);
    const createdAt = createTimestamp(entryDate, time);
    const moodLogId = moodLogs.find(({ date }) => date === entryDate)?.id ?? null;
    return {
      id: randomUUID(),
      createdAt,
      updatedAt: createdAt,
      entryDate,
      moodLogId,
      title: '',
      promptId: null,
      stage: null,
      lovedOneId: null,
      isDraft: false,
      ...fields,
    };
  });

  await insertLovedOnes(executor, createSampleLovedOnes(currentDate));
  await insertMoodLogs(executor, moodLogs);
  await insertEntries(executor, entries);
}
