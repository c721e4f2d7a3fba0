import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/shared/components/button';
import { Dialog } from '@/shared/components/dialog';
import { ProgressBar } from '@/shared/components/progress-bar';
import { ScreenWakeLock } from '@/shared/components/screen-wake-lock';
import type { IconName } from '@/shared/theme/icons';

import type { OperationProgress } from './use-cancellable-operation';

interface ProgressDialogProps {
  icon: IconName;
  title: string;
  progress: OperationProgress;
}

function OperationProgressBar({ title, progress }: Omit<ProgressDialogProps, 'icon'>): ReactNode {
  const percent = useStore(progress.percentStore);
  return <ProgressBar label={title} fraction={percent / 100} />;
}

export function ProgressDialog({ icon, title, progress }: ProgressDialogProps): ReactNode {
  if (!progress.isPending) return null;
  return (
    <>
      <ScreenWakeLock />
      <Dialog
        icon={icon}
        title={title}
        message="Keep Rosemary open until this finishes."
        // A stray tap on the backdrop must not cancel minutes of work.
        onClose={() => undefined}
      >
        <OperationProgressBar title={title} progress={progress} />
        <Button
          label="Cancel"
          tone="plain"
          isBusy={progress.isCancelling}
          onPress={progress.cancelOperation}
        />
      </Dialog>
    </>
  );
}
