import { AppError } from '@/domain/app-error';

import type { JournalContent } from './journal-records';

function assertRule(isSatisfied: boolean, message: string): void {
  if (!isSatisfied) throw new AppError('InvalidBackupRecord', message);
}

function collectUniqueValues<Key extends string>(
  collectionName: string,
  records: readonly Record<Key, string>[],
  key: Key,
): Set<string> {
  const values = new Set(records.map((record) => record[key]));
  assertRule(values.size === records.length, `${collectionName} has a duplicate ${key}`);
  return values;
}

/** Checks the database's unique and foreign keys, so that a restore fails before it is confirmed. */
export function assertRecordIntegrity(content: JournalContent): void {
  const { entries, moodLogs, lovedOnes, albums, memoryItems, programProgress } = content;
  const lovedOneIds = collectUniqueValues('lovedOnes', lovedOnes, 'id');
  const albumIds = collectUniqueValues('albums', albums, 'id');
  collectUniqueValues('entries', entries, 'id');
  collectUniqueValues('moodLogs', moodLogs, 'id');
  collectUniqueValues('moodLogs', moodLogs, 'date');
  collectUniqueValues('memoryItems', memoryItems, 'id');
  collectUniqueValues('programProgress', programProgress, 'programId');
  const moodLogDates = new Map(moodLogs.map(({ id, date }) => [id, date]));

  assertRule(
    [...entries, ...albums, ...memoryItems].every(
      ({ lovedOneId }) => lovedOneId === null || lovedOneIds.has(lovedOneId),
    ),
    'A lovedOneId matches no loved one',
  );
  assertRule(
    memoryItems.every(({ albumId }) => albumId === null || albumIds.has(albumId)),
    'An albumId matches no album',
  );
  assertRule(
    entries.every(
      ({ moodLogId, entryDate }) => moodLogId === null || moodLogDates.get(moodLogId) === entryDate,
    ),
    'A moodLogId matches no mood log of its entryDate',
  );
  assertRule(
    programProgress.filter(({ status }) => status === 'active').length <= 1,
    'programProgress has more than one active program',
  );
}
