import { writeMoodScore } from '@/application/mood/mood-operations';
import { getCurrentPlanAccess } from '@/application/plan/plan-access';
import { recordProgramAnswer } from '@/application/programs/program-operations';
import {
  runPendingDeletions,
  scheduleValueDeletion,
} from '@/application/recovery/pending-deletions';
import type { Runtime } from '@/application/runtime/runtime';
import { AppError } from '@/domain/app-error';
import { type Draft, resolveMoodScore } from '@/domain/draft';
import { entrySchema } from '@/domain/entry';
import type { Timestamp } from '@/domain/local-time';
import { getRemainingEntryCount } from '@/domain/plan-access';
import { findEntry, insertEntries, updateEntry } from '@/infrastructure/database/entry-repository';
import { findLovedOne } from '@/infrastructure/database/loved-one-repository';
import { findMoodLog } from '@/infrastructure/database/mood-log-repository';
import type { SqlExecutor } from '@/infrastructure/database/sql-database';
import { getCurrentDate, getCurrentTimestamp } from '@/infrastructure/platform/clock';
import { getDraftKey } from '@/infrastructure/storage/draft-repository';

import { countEntriesInMonth } from './count-entries-in-month';

async function assertQuotaAvailable(runtime: Runtime, transaction: SqlExecutor): Promise<void> {
  const { clock } = runtime;
  const monthEntryCount = await countEntriesInMonth(transaction, getCurrentDate(clock), clock);
  if (getRemainingEntryCount(getCurrentPlanAccess(runtime), monthEntryCount) === 0) {
    throw new AppError('QuotaExceeded', `monthEntryCount ${monthEntryCount} reached the limit`);
  }
}

/** Applies the draft's mood to the log of its date. Returns that log's id, or `null` for no mood. */
async function applyDraftMood(
  transaction: SqlExecutor,
  draft: Draft,
  now: Timestamp,
): Promise<string | null> {
  const moodLog = await findMoodLog(transaction, draft.entryDate);
  const score = resolveMoodScore(draft.moodSelection, moodLog);
  if (score === null) return null;
  if (score === moodLog?.score) return moodLog.id;
  return writeMoodScore(transaction, { date: draft.entryDate, score, updatedAt: now });
}

/** Stores `draft` as an entry, in one transaction with its quota check, mood and program day. */
export async function saveJournalEntry(runtime: Runtime, draft: Draft): Promise<void> {
  const now = getCurrentTimestamp(runtime.clock);
  await runtime.database.runTransaction(async (transaction) => {
    const savedEntry = await findEntry(transaction, draft.id);
    if (!savedEntry) await assertQuotaAvailable(runtime, transaction);
    // The loved one's page may have been removed since the draft was written.
    const lovedOne = draft.lovedOneId ? await findLovedOne(transaction, draft.lovedOneId) : null;
    const entry = entrySchema.parse({
      ...draft,
      createdAt: savedEntry?.createdAt ?? now,
      updatedAt: now,
      lovedOneId: lovedOne?.id ?? null,
      moodLogId: await applyDraftMood(transaction, draft, now),
      isDraft: false,
    });
    if (savedEntry) {
      await updateEntry(transaction, entry);
    } else {
      await insertEntries(transaction, [entry]);
      await recordProgramAnswer(runtime, transaction, entry.promptId);
    }
    await scheduleValueDeletion(runtime, transaction, getDraftKey(draft.id));
  });
  // The entry is committed, and the next launch repeats a failed deletion of its draft.
  await runPendingDeletions(runtime).catch(() => undefined);
}
