import type { ReactNode } from 'react';

import { BusyIndicator } from '@/features/memorial/busy-indicator';
import { Button } from '@/shared/components/button';
import { Dialog } from '@/shared/components/dialog';
import { ProgressBar } from '@/shared/components/progress-bar';

import type { PhotoImport } from './use-photo-import';

export function PhotoImportDialog({ progress, stopImport }: PhotoImport): ReactNode {
  if (!progress) return null;
  const { completedCount, totalCount } = progress;
  return (
    <Dialog
      icon="photo"
      title={totalCount === 1 ? 'Adding your photo' : 'Adding your photos'}
      message={`${completedCount + 1} of ${totalCount}`}
      // A stray tap on the backdrop must not drop the rest of the selection.
      onClose={() => undefined}
    >
      <ProgressBar label="Photos added" fraction={completedCount / totalCount} />
      {totalCount > 1 && <Button label="Stop" tone="plain" onPress={stopImport} />}
    </Dialog>
  );
}

export function PhotoImportStatus(photoImport: PhotoImport): ReactNode {
  if (photoImport.progress) return <PhotoImportDialog {...photoImport} />;
  // After it closes, the system picker can still be downloading originals from a cloud library.
  return photoImport.isPending && <BusyIndicator label="Waiting for your photos" />;
}
