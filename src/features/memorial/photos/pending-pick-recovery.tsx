import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';

import { useIsLocked } from '@/application/lock/use-is-locked';
import { recoverPendingPick } from '@/application/photos/pick-photos';

import { PhotoImportDialog } from './photo-import-status';
import { usePhotoImport } from './use-photo-import';

/** Runs `recoverPendingPick` once, after the first unlock. */
export function PendingPickRecovery(): ReactNode {
  const isLocked = useIsLocked();
  const photoImport = usePhotoImport(recoverPendingPick);
  const hasStartedRef = useRef(false);
  const startImport = useEffectEvent(photoImport.startImport);

  useEffect(() => {
    if (isLocked || hasStartedRef.current) return;
    hasStartedRef.current = true;
    startImport();
  }, [isLocked]);

  return <PhotoImportDialog {...photoImport} />;
}
