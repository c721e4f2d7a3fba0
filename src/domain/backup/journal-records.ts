import { z } from 'zod';

import { albumSchema } from '@/domain/album';
import { draftSchema } from '@/domain/draft';
import { entrySchema } from '@/domain/entry';
import { lovedOneSchema } from '@/domain/loved-one';
import { memoryDraftSchema } from '@/domain/memory-draft';
import { memoryItemSchema, type MemoryKind } from '@/domain/memory-item';
import { moodLogSchema } from '@/domain/mood-log';
import { programProgressSchema } from '@/domain/program-progress';
import { settingsSchema } from '@/domain/settings';
import { voiceTakeSchema } from '@/domain/voice-take';

/** The settings that a backup carries. The lock and the entitlement must never be among them. */
export const preferencesSchema = settingsSchema.pick({
  appearance: true,
  reminderTime: true,
  hiddenPromptIds: true,
  excludedPromptTags: true,
  anniversaryReminders: true,
  pastMemoryEnabled: true,
  supportRegion: true,
});

export type Preferences = z.infer<typeof preferencesSchema>;

/** The writer's content in the key-value store, which no SQL transaction covers. */
export const unsavedRecordsSchema = z.object({
  drafts: z.array(draftSchema),
  memoryDrafts: z.array(memoryDraftSchema),
  voiceTakes: z.array(voiceTakeSchema),
  summaryNote: z.string(),
});

export type UnsavedRecords = z.infer<typeof unsavedRecordsSchema>;

/** Everything that a backup holds besides media files. */
export const journalRecordsSchema = unsavedRecordsSchema.extend({
  entries: z.array(entrySchema),
  moodLogs: z.array(moodLogSchema),
  lovedOnes: z.array(lovedOneSchema),
  albums: z.array(albumSchema),
  memoryItems: z.array(memoryItemSchema),
  programProgress: z.array(programProgressSchema),
  preferences: preferencesSchema,
});

export type JournalRecords = z.infer<typeof journalRecordsSchema>;
export type JournalContent = Omit<JournalRecords, 'preferences'>;
export type SavedRecords = Omit<JournalContent, keyof UnsavedRecords>;

/** Lists each referenced media path once. */
export function listMediaPaths({ lovedOnes, memoryItems, voiceTakes }: JournalContent): string[] {
  const paths = [
    ...lovedOnes.map(({ coverPhotoPath }) => coverPhotoPath),
    ...[...memoryItems, ...voiceTakes].map(({ filePath }) => filePath),
  ];
  return [...new Set(paths.filter((path) => path !== null))];
}

export type RecordCounts = Record<
  'entry' | 'moodLog' | 'lovedOne' | 'album' | MemoryKind | 'program' | 'draft',
  number
>;

export function countUnsavedRecords(records: UnsavedRecords): number {
  const { drafts, memoryDrafts, voiceTakes, summaryNote } = records;
  return drafts.length + memoryDrafts.length + voiceTakes.length + (summaryNote === '' ? 0 : 1);
}

export function countRecords(content: JournalContent): RecordCounts {
  const countMemories = (kind: MemoryKind): number =>
    content.memoryItems.filter((item) => item.kind === kind).length;
  return {
    entry: content.entries.length,
    moodLog: content.moodLogs.length,
    lovedOne: content.lovedOnes.length,
    album: content.albums.length,
    photo: countMemories('photo'),
    voice: countMemories('voice'),
    text: countMemories('text'),
    program: content.programProgress.length,
    draft: countUnsavedRecords(content),
  };
}

export function hasRecords(counts: RecordCounts): boolean {
  return Object.values(counts).some((count) => count > 0);
}
