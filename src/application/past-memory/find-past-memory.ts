import type { Runtime } from '@/application/runtime/runtime';
import { type CalendarDate, getDayNumber } from '@/domain/calendar-date';
import type { Entry } from '@/domain/entry';
import { getDayStartEpochMs } from '@/domain/local-time';
import type { MemoryItem } from '@/domain/memory-item';
import type { PlanAccess } from '@/domain/plan-access';
import { findEntry } from '@/infrastructure/database/entry-repository';
import { findMemoryItem } from '@/infrastructure/database/memory-item-repository';
import { findPastRecord } from '@/infrastructure/database/past-memory-repository';

/** A prime above any candidate count, so an unchanged journal repeats only after a full cycle. */
const DAILY_STRIDE = 1_000_003;

export type PastMemory = Entry | MemoryItem;

/** Selects the entry or memory item for `date` from the earlier ones that the plan shows. */
export async function findPastMemory(
  { clock, database }: Runtime,
  date: CalendarDate,
  { earliestVisibleDate }: PlanAccess,
): Promise<PastMemory | null> {
  const filter = {
    earliestEntryDate: earliestVisibleDate,
    entryDateBefore: date,
    memoryCreatedBefore: new Date(getDayStartEpochMs(date, clock)).toISOString(),
  };
  const reference = await findPastRecord(database, filter, getDayNumber(date) * DAILY_STRIDE);
  if (!reference) return null;
  const findRecord = reference.recordType === 'entry' ? findEntry : findMemoryItem;
  return findRecord(database, reference.id);
}
