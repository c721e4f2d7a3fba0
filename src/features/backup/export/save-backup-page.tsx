import type { ReactNode } from 'react';

import type { CreatedBackup } from '@/application/backup/create-backup';
import { useOperation } from '@/application/runtime/use-operation';
import { updateSettings } from '@/application/settings/settings';
import { FileCard } from '@/features/backup/file-card';
import { StepIntro } from '@/features/backup/step-intro';
import { Notice } from '@/shared/components/notice';
import { navigateBack } from '@/shared/navigation/navigate-back';
import { useOverlay } from '@/shared/overlay/overlay-context';

import { SaveArchivePage } from './save-archive-page';

export function SaveBackupPage({ backup }: { backup: CreatedBackup }): ReactNode {
  const { showDialog, showToast } = useOverlay();

  function closePage(): void {
    showToast('Backup saved');
    navigateBack();
  }

  // The file is saved even if its date cannot be stored.
  const { mutate: recordBackup } = useOperation(
    (runtime) => updateSettings(runtime, { lastBackupAt: backup.createdAt }),
    { onSuccess: closePage, onError: closePage },
  );

  /** The share sheet does not report whether the file was sent. */
  function confirmDelivery(): void {
    showDialog({
      icon: 'share',
      title: 'Did you send the backup?',
      message: 'Rosemary can’t see what happens in other apps.',
      actions: [{ label: 'Yes, it’s sent', onPress: () => recordBackup() }],
      dismissLabel: 'Not yet',
    });
  }

  return (
    <SaveArchivePage
      title="Make a backup"
      journalExport={backup}
      onSaved={() => recordBackup()}
      onShareClosed={confirmDelivery}
    >
      <StepIntro
        eyebrow="Step 2 of 2"
        title="Now save it somewhere safe"
        message="The file is ready, but not saved yet. Choose a place you could reach without this phone, such as a cloud drive or a computer."
      />
      <FileCard file={backup.archive} isEncrypted />
      <Notice
        tone="accent"
        icon="history"
        title="On a new phone"
        message="Open Rosemary, tap “Restore from a backup”, then choose this file and type its password."
      />
    </SaveArchivePage>
  );
}
