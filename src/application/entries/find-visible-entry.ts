import { getCurrentPlanAccess } from '@/application/plan/plan-access';
import type { Runtime } from '@/application/runtime/runtime';
import type { Entry } from '@/domain/entry';
import { isDateVisible } from '@/domain/plan-access';
import { findEntry } from '@/infrastructure/database/entry-repository';

/** `hidden` means that the entry exists but is older than the plan shows. */
export interface UnavailableEntry {
  status: 'missing' | 'hidden';
}

export async function findVisibleEntry(
  runtime: Runtime,
  id: string,
): Promise<{ status: 'available'; entry: Entry } | UnavailableEntry> {
  const entry = await findEntry(runtime.database, id);
  if (!entry) return { status: 'missing' };
  if (!isDateVisible(getCurrentPlanAccess(runtime), entry.entryDate)) return { status: 'hidden' };
  return { status: 'available', entry };
}
