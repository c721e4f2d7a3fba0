import type { Draft } from '@/domain/draft';
import type { Entry } from '@/domain/entry';
import type { ProgramProgress } from '@/domain/program-progress';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import {
  type JournalContent,
  type JournalRecords,
  type Preferences,
  preferencesSchema,
} from './journal-records';

/** What a restore adds. It changes and deletes no record. */
export interface RestorePlan extends JournalContent {
  preferences: Partial<Preferences>;
}

function selectMissing<Key extends string, Item extends Record<Key, string>>(
  backupItems: readonly Item[],
  localItems: readonly Record<Key, string>[],
  key: Key,
): Item[] {
  const localValues = new Set(localItems.map((item) => item[key]));
  return backupItems.filter((item) => !localValues.has(item[key]));
}

/** A second version has a new id but keeps `createdAt`, by which a later restore recognizes it. */
function getVersionKey({ createdAt, title, body }: Entry | Draft): string {
  return `${createdAt}\0${title}\0${body}`;
}

/** Selects the versions whose text is missing, each with a new id if its own is in use. */
function selectMissingVersions<Version extends Entry | Draft>(
  backupVersions: readonly Version[],
  localVersions: readonly (Entry | Draft)[],
  createId: () => string,
): Version[] {
  const localVersionsById = new Map(localVersions.map((version) => [version.id, version]));
  const changedVersions = backupVersions.filter(({ id, title, body }) => {
    const localVersion = localVersionsById.get(id);
    return localVersion?.title !== title || localVersion.body !== body;
  });
  if (changedVersions.length === 0) return [];

  const localKeys = new Set(localVersions.map(getVersionKey));
  return changedVersions
    .filter((version) => !localKeys.has(getVersionKey(version)))
    .map((version) =>
      localVersionsById.has(version.id) ? { ...version, id: createId() } : version,
    );
}

function planEntries(
  local: JournalContent,
  backup: JournalContent,
  createId: () => string,
): Entry[] {
  const localMoodLogIds = new Map(local.moodLogs.map(({ date, id }) => [date, id]));
  return selectMissingVersions(backup.entries, local.entries, createId).map((entry) => ({
    ...entry,
    moodLogId: entry.moodLogId && (localMoodLogIds.get(entry.entryDate) ?? entry.moodLogId),
  }));
}

function planProgramProgress(local: JournalContent, backup: JournalContent): ProgramProgress[] {
  const hasActiveProgram = local.programProgress.some(({ status }) => status === 'active');
  return selectMissing(backup.programProgress, local.programProgress, 'programId').map(
    (progress) =>
      hasActiveProgram && progress.status === 'active'
        ? { ...progress, status: 'paused' }
        : progress,
  );
}

function selectChangedPreferences(values: Preferences, base: Preferences): Partial<Preferences> {
  const changedKeys = preferencesSchema
    .keyof()
    .options.filter((key) => JSON.stringify(values[key]) !== JSON.stringify(base[key]));
  return Object.fromEntries(changedKeys.map((key) => [key, values[key]]));
}

/** A preference counts as missing while the phone has its default. Lists merge by element. */
function planPreferences(local: Preferences, backup: Preferences): Partial<Preferences> {
  const merged: Preferences = {
    ...backup,
    ...selectChangedPreferences(local, DEFAULT_SETTINGS),
    hiddenPromptIds: [...new Set([...local.hiddenPromptIds, ...backup.hiddenPromptIds])],
    excludedPromptTags: [...new Set([...local.excludedPromptTags, ...backup.excludedPromptTags])],
    anniversaryReminders: [
      ...local.anniversaryReminders,
      ...selectMissing(backup.anniversaryReminders, local.anniversaryReminders, 'lovedOneId'),
    ],
  };
  return selectChangedPreferences(merged, local);
}

export function hasPreferenceChanges({ preferences }: RestorePlan): boolean {
  return Object.keys(preferences).length > 0;
}

export function planRestore(
  local: JournalRecords,
  backup: JournalRecords,
  createId: () => string,
): RestorePlan {
  // A memory draft or a take that was saved since the backup is now the memory item with its id.
  const localMemories = [...local.memoryItems, ...local.memoryDrafts, ...local.voiceTakes];
  return {
    entries: planEntries(local, backup, createId),
    moodLogs: selectMissing(backup.moodLogs, local.moodLogs, 'date'),
    lovedOnes: selectMissing(backup.lovedOnes, local.lovedOnes, 'id'),
    albums: selectMissing(backup.albums, local.albums, 'id'),
    memoryItems: selectMissing(backup.memoryItems, local.memoryItems, 'id'),
    programProgress: planProgramProgress(local, backup),
    // With the id of a saved entry, an old draft would overwrite newer text when it is saved.
    drafts: selectMissingVersions(backup.drafts, [...local.drafts, ...local.entries], createId),
    memoryDrafts: selectMissing(backup.memoryDrafts, localMemories, 'id'),
    voiceTakes: selectMissing(backup.voiceTakes, localMemories, 'id'),
    summaryNote: local.summaryNote === '' ? backup.summaryNote : '',
    preferences: planPreferences(local.preferences, backup.preferences),
  };
}
