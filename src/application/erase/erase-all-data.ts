import { verifyOwner } from '@/application/lock/lock-operations';
import type { Runtime } from '@/application/runtime/runtime';
import { getErrorCode } from '@/domain/app-error';

import { markErasePending } from './erase-stored-data';

/**
 * Runs the unlock check and restarts the app. Startup does the deleting, when no screen is mounted
 * and the database is closed, and finishes an interrupted erase in the same way.
 */
export async function eraseAllData(runtime: Runtime): Promise<void> {
  if (!(await verifyOwner(runtime, 'Erase your journal'))) return;
  try {
    await markErasePending(runtime.keyValueStore);
  } catch (error) {
    // Full storage must not prevent an erase, so the restart carries the request too.
    if (getErrorCode(error) !== 'StorageFull') throw error;
  }
  runtime.restartApp({ shouldErase: true });
}
