import { randomUUID } from 'expo-crypto';

import type { Runtime } from '@/application/runtime/runtime';
import { getMediaPath } from '@/domain/backup/backup-format';
import { countRecords, hasRecords, type Preferences } from '@/domain/backup/journal-records';
import { hasPreferenceChanges, planRestore, type RestorePlan } from '@/domain/backup/restore-plan';

import type { OpenedBackup } from './open-backup';
import { findMediaFiles, readJournalRecords } from './read-journal-records';

export interface BackupComparison {
  plan: RestorePlan;
  /** The files to add: those of the planned records, and any that the phone's records have lost. */
  mediaPaths: string[];
  localPreferences: Preferences;
  isLocalJournalEmpty: boolean;
}

/** Works out what restoring `backup` would add now. */
export async function compareBackup(
  runtime: Runtime,
  { manifest, records }: OpenedBackup,
): Promise<BackupComparison> {
  const localRecords = await readJournalRecords(runtime);
  const plan = planRestore(localRecords, records, randomUUID);
  const missingPaths = new Set([
    ...(await findMediaFiles(runtime, plan)).missingPaths,
    ...(await findMediaFiles(runtime, localRecords)).missingPaths,
  ]);
  return {
    plan,
    mediaPaths: manifest.mediaFiles
      .map(({ name }) => getMediaPath(name))
      .filter((mediaPath) => missingPaths.has(mediaPath)),
    localPreferences: localRecords.preferences,
    isLocalJournalEmpty: !hasRecords(countRecords(localRecords)),
  };
}

export function hasAdditions({ plan, mediaPaths }: BackupComparison): boolean {
  return hasRecords(countRecords(plan)) || mediaPaths.length > 0 || hasPreferenceChanges(plan);
}
