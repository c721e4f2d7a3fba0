import type { UnsavedRecords } from '@/domain/backup/journal-records';

import { deleteDraft, listDrafts, writeDraft } from './draft-repository';
import type { KeyValueStore } from './key-value-store';
import { deleteMemoryDraft, listMemoryDrafts, writeMemoryDraft } from './memory-draft-repository';
import { readSummaryNote, writeSummaryNote } from './summary-note-repository';
import { deleteVoiceTake, listVoiceTakes, writeVoiceTake } from './voice-take-repository';

export async function readUnsavedRecords(
  store: KeyValueStore,
  lovedOneIds: readonly string[],
): Promise<UnsavedRecords> {
  const memoryDraftLists = await Promise.all(lovedOneIds.map((id) => listMemoryDrafts(store, id)));
  return {
    drafts: await listDrafts(store),
    memoryDrafts: memoryDraftLists.flat(),
    voiceTakes: await listVoiceTakes(store),
    summaryNote: await readSummaryNote(store),
  };
}

/** An empty `summaryNote` leaves the stored one. */
export async function writeUnsavedRecords(
  store: KeyValueStore,
  { drafts, memoryDrafts, voiceTakes, summaryNote }: UnsavedRecords,
): Promise<void> {
  for (const draft of drafts) await writeDraft(store, draft);
  for (const draft of memoryDrafts) await writeMemoryDraft(store, draft);
  for (const take of voiceTakes) await writeVoiceTake(store, take);
  if (summaryNote !== '') await writeSummaryNote(store, summaryNote);
}

function intersectValues<Value>(first: readonly Value[], second: readonly Value[]): Value[] {
  const secondValues = new Set(second.map((value) => JSON.stringify(value)));
  return first.filter((value) => secondValues.has(JSON.stringify(value)));
}

/** Undoes `writeUnsavedRecords`, but keeps any record that the writer has edited since. */
export async function deleteUnchangedRecords(
  store: KeyValueStore,
  { drafts, memoryDrafts, voiceTakes, summaryNote }: UnsavedRecords,
): Promise<void> {
  const lovedOneIds = new Set(memoryDrafts.map(({ lovedOneId }) => lovedOneId));
  const stored = await readUnsavedRecords(store, [...lovedOneIds]);
  for (const { id } of intersectValues(stored.drafts, drafts)) await deleteDraft(store, id);
  for (const draft of intersectValues(stored.memoryDrafts, memoryDrafts)) {
    await deleteMemoryDraft(store, draft);
  }
  for (const { id } of voiceTakes) await deleteVoiceTake(store, id);
  if (stored.summaryNote === summaryNote) await writeSummaryNote(store, '');
}
