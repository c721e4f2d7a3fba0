import { useRef, useState } from 'react';

import { getErrorMessage } from '@/application/errors/error-messages';
import { useErrorDialog } from '@/application/errors/use-error-dialog';
import type {
  PhotoImportProgress,
  PhotoImportRequest,
  PhotoImportResult,
} from '@/application/photos/import-photos';
import type { Runtime } from '@/application/runtime/runtime';
import { useOperation } from '@/application/runtime/use-operation';
import { getErrorCode } from '@/domain/app-error';
import { formatCount } from '@/domain/text';
import { useOverlay } from '@/shared/overlay/overlay-context';
import { usePermissionDialog } from '@/shared/overlay/use-permission-dialog';

type ImportOperation = (
  runtime: Runtime,
  options: Omit<PhotoImportRequest, 'target'>,
) => Promise<PhotoImportResult | null>;

export interface PhotoImport {
  /** Resolves when the import ends. A failure is shown, not thrown. */
  startImport: () => Promise<void>;
  stopImport: () => void;
  isPending: boolean;
  /** Null until the picker has delivered its photos. */
  progress: PhotoImportProgress | null;
}

/** Runs `operation`, tracks its progress, and tells the writer its outcome. */
export function usePhotoImport(operation: ImportOperation): PhotoImport {
  const { showDialog, showToast } = useOverlay();
  const showErrorDialog = useErrorDialog();
  const showPermissionDialog = usePermissionDialog();
  const abortControllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<PhotoImportProgress | null>(null);

  function reportResult({ importedCount, unreadableNames, error }: PhotoImportResult): void {
    const addedText = `${formatCount(importedCount, 'photo')} added`;
    if (error === null && unreadableNames.length === 0) {
      if (importedCount > 0) showToast(addedText);
      return;
    }
    const errorMessage = error === null ? null : getErrorMessage(error);
    const sentences = [
      unreadableNames.length > 0 && `This phone couldn’t read ${unreadableNames.join(', ')}.`,
      importedCount > 0 && `${formatCount(importedCount, 'photo was', 'photos were')} added.`,
      errorMessage?.message,
    ];
    showDialog({
      icon: 'photo',
      title: errorMessage?.title ?? `${formatCount(unreadableNames.length, 'photo')} left out`,
      message: sentences.filter(Boolean).join('\n'),
      dismissLabel: 'OK',
    });
  }

  function reportError(error: unknown): void {
    if (getErrorCode(error) !== 'PermissionDenied') return showErrorDialog(error);
    showPermissionDialog({
      icon: 'photo',
      title: 'Photo access is off',
      message:
        'To add photos, allow access in your phone’s settings. Rosemary reads only the ones you choose, and they stay on this phone.',
    });
  }

  const { mutateAsync, isPending } = useOperation(
    (runtime) => {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      return operation(runtime, { signal, onProgress: setProgress }).finally(() =>
        setProgress(null),
      );
    },
    { onSuccess: (result) => result && reportResult(result), onError: reportError },
  );

  return {
    startImport: async () => {
      if (!isPending) await mutateAsync().catch(() => undefined);
    },
    stopImport: () => abortControllerRef.current?.abort(),
    isPending,
    progress,
  };
}
