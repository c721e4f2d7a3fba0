import type { ReactNode } from 'react';

import { ProgressDialog } from '@/features/backup/progress-dialog';
import { ScreenHeader } from '@/shared/components/screen-header';
import { useOverlay } from '@/shared/overlay/overlay-context';

import { ConfirmRestorePage } from './confirm-restore-page';
import { EnterPasswordPage } from './enter-password-page';
import { PickFilePage } from './pick-file-page';
import { useRestoreFlow } from './use-restore-flow';

interface RestoreFlowProps {
  onBack: () => void;
  onRestored: () => void;
}

/** The pages of a restore, for both Settings and onboarding. Unmounting deletes its staged files. */
export function RestoreFlow({ onBack, onRestored }: RestoreFlowProps): ReactNode {
  const { showToast } = useOverlay();
  const flow = useRestoreFlow(() => {
    showToast('Your journal is restored');
    onRestored();
  });
  const { picked, preview, errorCode } = flow;
  const header = <ScreenHeader title="Restore" onBack={onBack} />;

  function renderPage(): ReactNode {
    if (preview) {
      return (
        <ConfirmRestorePage
          header={header}
          preview={preview}
          onConfirm={() => flow.confirmRestore(preview.backup)}
          onDone={onRestored}
        />
      );
    }
    if (picked?.isEncrypted) {
      return (
        <EnterPasswordPage
          header={header}
          backup={picked}
          isPasswordWrong={errorCode === 'WrongPassword'}
          onSubmit={(password) => flow.openFile({ backup: picked, password })}
          onChangeFile={flow.resetFlow}
        />
      );
    }
    return (
      <PickFilePage
        header={header}
        errorCode={errorCode}
        isPicking={flow.isPicking}
        onPick={flow.pickFile}
      />
    );
  }

  return (
    <>
      {renderPage()}
      <ProgressDialog icon="key" title="Checking your backup" progress={flow.opening} />
      <ProgressDialog icon="history" title="Restoring your journal" progress={flow.applying} />
    </>
  );
}
