import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';

import { useIsLocked } from '@/application/lock/use-is-locked';
import { readPendingTarget, recoverPendingPick } from '@/application/photos/pick-photos';
import { useRuntime } from '@/application/runtime/runtime';
import { deleteTemporaryFiles } from '@/infrastructure/files/temporary-files';

import { PhotoImportDialog } from './photo-import-status';
import { usePhotoImport } from './use-photo-import';

/** After the first unlock, imports an interrupted pick and then deletes old temporary files. */
export function PendingPickRecovery(): ReactNode {
  const runtime = useRuntime();
  const isLocked = useIsLocked();
  const photoImport = usePhotoImport(recoverPendingPick);
  const hasStartedRef = useRef(false);

  const runRecovery = useEffectEvent(async () => {
    // An import invalidates every query, which an ordinary launch must not do.
    if (await readPendingTarget(runtime)) await photoImport.startImport();
    await deleteTemporaryFiles(runtime.fileSystem);
  });

  useEffect(() => {
    if (isLocked || hasStartedRef.current) return;
    hasStartedRef.current = true;
    // The next launch repeats a step that fails.
    runRecovery().catch(() => undefined);
  }, [isLocked]);

  return <PhotoImportDialog {...photoImport} />;
}
