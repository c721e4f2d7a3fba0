import type { Runtime } from '@/application/runtime/runtime';
import { countSavedRecords } from '@/infrastructure/database/backup-repository';

import { CORRUPT_SETTINGS_FALLBACK } from './settings-store';

/**
 * Treats missing settings as corrupt if the journal has content. AsyncStorage replaces a damaged
 * store with an empty one, which would otherwise open the journal as a first run, without the lock.
 */
export async function detectLostSettings(runtime: Runtime): Promise<void> {
  const { database, lockStore, settingsStore } = runtime;
  if (!settingsStore.getState().wasMissingAtLaunch) return;
  // Loved ones do not count, because onboarding saves one before it writes any settings.
  const { entry, moodLog, photo, voice, text } = await countSavedRecords(database);
  if (entry + moodLog + photo + voice + text === 0) return;
  settingsStore.setState({ settings: CORRUPT_SETTINGS_FALLBACK, isCorrupt: true });
  lockStore.setState({ isLocked: true, isAutoPromptPending: true });
}
