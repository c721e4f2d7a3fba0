import { rollBackRestore } from '@/application/backup/roll-back-restore';
import type { Runtime } from '@/application/runtime/runtime';
import { recoverReservedTakes } from '@/application/voice/take-reservations';
import { deleteStagedFiles } from '@/infrastructure/files/temporary-files';

import { runPendingDeletions } from './pending-deletions';

/**
 * Completes or reverses, at launch, what a failure or a killed process left unfinished. A failure
 * here must not keep the journal from opening, and the next launch tries again.
 */
export async function recoverInterruptedTasks(runtime: Runtime): Promise<void> {
  await Promise.allSettled([
    deleteStagedFiles(runtime.fileSystem),
    rollBackRestore(runtime),
    // In this order, a discarded take is not recovered.
    runPendingDeletions(runtime).then(() => recoverReservedTakes(runtime)),
  ]);
}
