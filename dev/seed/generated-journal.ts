import { randomUUID } from 'expo-crypto';

import { DAILY_PROMPTS } from '@/content/daily-prompts';
import { EMOTIONS } from '@/content/emotions';
import { addDays, type CalendarDate } from '@/domain/calendar-date';
import { type Entry, GRIEF_STAGES } from '@/domain/entry';
import { getDayStartEpochMs } from '@/domain/local-time';
import { MOOD_SCORES, type MoodLog } from '@/domain/mood-log';
import { insertEntries } from '@/infrastructure/database/entry-repository';
import { insertLovedOnes } from '@/infrastructure/database/loved-one-repository';
import { insertMoodLogs } from '@/infrastructure/database/mood-log-repository';
import type { SqlExecutor } from '@/infrastructure/database/sql-database';
import { type Clock, getCurrentDate } from '@/infrastructure/platform/clock';

import { SAMPLE_ENTRIES } from './sample-entries';
import { BISCUIT_ID, createSampleLovedOnes, MARGARET_ID } from './sample-loved-ones';

const MAX_DAY_COUNT = 3_650;
const MEAN_BODY_LENGTH = 1_200;
const WORDS = SAMPLE_ENTRIES.flatMap(({ body }) => body.split(/\s+/));

function pickRandomElement<Element>(elements: readonly Element[]): Element {
  return elements[Math.floor(Math.random() * elements.length)] as Element;
}

function generateText(meanLength: number): string {
  const length = meanLength * (0.5 + Math.random());
  let text = pickRandomElement(WORDS);
  while (text.length < length) text += ` ${pickRandomElement(WORDS)}`;
  return text;
}

function generateMoodLog(date: CalendarDate, clock: Clock): MoodLog {
  return {
    id: randomUUID(),
    date,
    score: pickRandomElement(MOOD_SCORES),
    emotions: [...new Set([pickRandomElement(EMOTIONS), pickRandomElement(EMOTIONS)])],
    note: '',
    updatedAt: new Date(getDayStartEpochMs(date, clock)).toISOString(),
  };
}

function generateEntry(moodLog: MoodLog): Entry {
  return {
    id: randomUUID(),
    createdAt: moodLog.updatedAt,
    updatedAt: moodLog.updatedAt,
    entryDate: moodLog.date,
    title: generateText(20),
    body: generateText(MEAN_BODY_LENGTH),
    promptId: pickRandomElement([null, pickRandomElement(DAILY_PROMPTS).id]),
    stage: pickRandomElement([null, ...GRIEF_STAGES]),
    lovedOneId: pickRandomElement([null, MARGARET_ID, BISCUIT_ID]),
    moodLogId: moodLog.id,
    isDraft: false,
  };
}

/** Inserts `entryCount` random entries, spread over at most ten years with a check-in each day. */
export async function insertGeneratedJournal(
  executor: SqlExecutor,
  clock: Clock,
  entryCount: number,
): Promise<void> {
  const currentDate = getCurrentDate(clock);
  const moodLogs = Array.from({ length: Math.min(entryCount, MAX_DAY_COUNT) }, (_, daysAgo) =>
    generateMoodLog(addDays(currentDate, -daysAgo), clock),
  );
  const entries = Array.from({ length: entryCount }, () =>
    generateEntry(pickRandomElement(moodLogs)),
  );
  entries.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  await insertLovedOnes(executor, createSampleLovedOnes(currentDate));
  await insertMoodLogs(executor, moodLogs);
  await insertEntries(executor, entries);
}
