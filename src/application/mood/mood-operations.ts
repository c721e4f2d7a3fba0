import { randomUUID } from 'expo-crypto';

import { getCurrentPlanAccess } from '@/application/plan/plan-access';
import type { Runtime } from '@/application/runtime/runtime';
import { AppError } from '@/domain/app-error';
import type { CalendarDate } from '@/domain/calendar-date';
import { type MoodLog, moodLogSchema, toggleEmotion } from '@/domain/mood-log';
import { isDateVisible } from '@/domain/plan-access';
import {
  findMoodLog,
  insertMoodLogs,
  updateMoodLog,
} from '@/infrastructure/database/mood-log-repository';
import type { SqlExecutor } from '@/infrastructure/database/sql-database';
import { getCurrentTimestamp } from '@/infrastructure/platform/clock';

/** Sets the score of a date and returns the log's id. An existing log keeps its other fields. */
export async function writeMoodScore(
  transaction: SqlExecutor,
  fields: Pick<MoodLog, 'date' | 'score' | 'updatedAt'>,
): Promise<string> {
  const existingLog = await findMoodLog(transaction, fields.date);
  if (existingLog) {
    await updateMoodLog(transaction, { ...existingLog, ...fields });
    return existingLog.id;
  }
  const id = randomUUID();
  await insertMoodLogs(transaction, [{ id, emotions: [], note: '', ...fields }]);
  return id;
}

export async function saveMoodScore(
  runtime: Runtime,
  fields: Pick<MoodLog, 'date' | 'score'>,
): Promise<void> {
  if (!isDateVisible(getCurrentPlanAccess(runtime), fields.date)) {
    throw new AppError('PremiumRequired', `date ${fields.date} is before earliestVisibleDate`);
  }
  const updatedAt = getCurrentTimestamp(runtime.clock);
  await runtime.database.runTransaction((transaction) =>
    writeMoodScore(transaction, { ...fields, updatedAt }),
  );
}

function modifyMoodLog(
  { database, clock }: Runtime,
  date: CalendarDate,
  getChanges: (moodLog: MoodLog) => Partial<MoodLog>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const moodLog = await findMoodLog(transaction, date);
    if (!moodLog) throw new AppError('NotFound', `no mood log has the date ${date}`);
    const updatedAt = getCurrentTimestamp(clock);
    await updateMoodLog(
      transaction,
      moodLogSchema.parse({ ...moodLog, ...getChanges(moodLog), updatedAt }),
    );
  });
}

export function toggleMoodEmotion(
  runtime: Runtime,
  { date, emotion }: { date: CalendarDate; emotion: string },
): Promise<void> {
  return modifyMoodLog(runtime, date, ({ emotions }) => ({
    emotions: toggleEmotion(emotions, emotion),
  }));
}

export function saveMoodNote(
  runtime: Runtime,
  { date, note }: Pick<MoodLog, 'date' | 'note'>,
): Promise<void> {
  return modifyMoodLog(runtime, date, () => ({ note }));
}
