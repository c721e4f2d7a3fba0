import { useEffect, useState } from 'react';

import { applyBackup } from '@/application/backup/apply-backup';
import { type BackupComparison, compareBackup } from '@/application/backup/compare-backup';
import { openBackup, type OpenedBackup } from '@/application/backup/open-backup';
import { pickBackup, type PickedBackup } from '@/application/backup/pick-backup';
import { type Runtime, useRuntime } from '@/application/runtime/runtime';
import { useOperation } from '@/application/runtime/use-operation';
import { type ErrorCode, getErrorCode } from '@/domain/app-error';
import {
  type OperationProgress,
  useCancellableOperation,
} from '@/features/backup/use-cancellable-operation';
import { discardStagingDirectory } from '@/infrastructure/files/temporary-files';
import type { TaskOptions } from '@/shared/async/task-options';

export interface BackupPreview {
  backup: OpenedBackup;
  comparison: BackupComparison;
}

/** The step follows from the fields: pick, then password with `picked`, then confirm with `preview`. */
interface RestoreState {
  picked?: PickedBackup;
  preview?: BackupPreview;
  errorCode?: ErrorCode;
}

interface RestoreFlowController extends RestoreState {
  isPicking: boolean;
  opening: OperationProgress;
  applying: OperationProgress;
  pickFile: () => void;
  openFile: (input: { backup: PickedBackup; password: string }) => void;
  confirmRestore: (backup: OpenedBackup) => void;
  resetFlow: () => void;
}

async function previewBackup(
  runtime: Runtime,
  input: { backup: PickedBackup; password: string },
  options: TaskOptions,
): Promise<BackupPreview> {
  const backup = await openBackup(runtime, input, options);
  return { backup, comparison: await compareBackup(runtime, backup) };
}

export function useRestoreFlow(onRestored: () => void): RestoreFlowController {
  const { fileSystem } = useRuntime();
  const [state, setState] = useState<RestoreState>({});
  const { picked } = state;

  /** Only a wrong password keeps the picked file: a failed `applyBackup` has consumed its media. */
  function showError(error: unknown): void {
    const errorCode = getErrorCode(error);
    setState(errorCode === 'WrongPassword' ? { picked, errorCode } : { errorCode });
  }

  const opening = useCancellableOperation(previewBackup, {
    onSuccess: (preview) => setState({ picked, preview }),
    onError: showError,
  });
  const applying = useCancellableOperation(applyBackup, {
    onSuccess: onRestored,
    onError: showError,
    onCancel: () => setState({ errorCode: 'Cancelled' }),
  });
  const picking = useOperation(pickBackup, {
    onSuccess(backup) {
      if (!backup) return;
      setState({ picked: backup });
      if (!backup.isEncrypted) opening.startOperation({ backup, password: '' });
    },
    onError: showError,
  });

  useEffect(() => {
    if (picked) return () => void discardStagingDirectory(fileSystem, picked.directoryUri);
  }, [fileSystem, picked]);

  return {
    ...state,
    isPicking: picking.isPending,
    opening,
    applying,
    pickFile: () => picking.mutate(),
    openFile(input) {
      setState({ picked });
      opening.startOperation(input);
    },
    confirmRestore: applying.startOperation,
    resetFlow: () => setState({}),
  };
}
