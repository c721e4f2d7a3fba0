import { type ReactNode, useState } from 'react';

import { createReadableCopy } from '@/application/backup/create-readable-copy';
import type { JournalExport } from '@/application/backup/staged-archive';
import { useErrorDialog } from '@/application/errors/use-error-dialog';
import { FileCard } from '@/features/backup/file-card';
import { renderReadableCopy } from '@/features/backup/html/render-readable-copy';
import { ProgressDialog } from '@/features/backup/progress-dialog';
import { StepIntro } from '@/features/backup/step-intro';
import { useCancellableOperation } from '@/features/backup/use-cancellable-operation';
import { Button } from '@/shared/components/button';
import { Notice } from '@/shared/components/notice';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { navigateBack } from '@/shared/navigation/navigate-back';
import { useOverlay } from '@/shared/overlay/overlay-context';

import { PagesIllustration } from './pages-illustration';
import { SaveArchivePage } from './save-archive-page';

const SCREEN_TITLE = 'Readable copy';

function NoPasswordNotice(): ReactNode {
  return (
    <Notice
      icon="show"
      title="Anyone who has the file can read it"
      message="It has no password, and Rosemary can’t restore from it. For safekeeping, make a backup too."
    />
  );
}

export function ReadableCopyScreen(): ReactNode {
  const { showToast } = useOverlay();
  const showErrorDialog = useErrorDialog();
  const [readableCopy, setReadableCopy] = useState<JournalExport>();
  const creation = useCancellableOperation(createReadableCopy, {
    onSuccess: setReadableCopy,
    onError: showErrorDialog,
  });

  function closeScreen(): void {
    showToast('Readable copy saved');
    navigateBack();
  }

  if (readableCopy) {
    return (
      <SaveArchivePage title={SCREEN_TITLE} journalExport={readableCopy} onSaved={closeScreen}>
        <StepIntro
          eyebrow="Yours to keep"
          title="Your copy is ready"
          message="On a computer, unzip the file and open “rosemary-journal”. It needs no app and no internet."
        />
        <FileCard file={readableCopy.archive} isEncrypted={false} />
        <NoPasswordNotice />
      </SaveArchivePage>
    );
  }
  return (
    <Screen
      header={<ScreenHeader title={SCREEN_TITLE} />}
      footer={
        <Button label="Make the copy" onPress={() => creation.startOperation(renderReadableCopy)} />
      }
    >
      <PagesIllustration />
      <StepIntro
        eyebrow="Yours to keep"
        title="Your journal, set like a book"
        message="Every entry and each memorial, with its photos and voice notes, as pages you can read or print on any computer."
      />
      <NoPasswordNotice />
      <ProgressDialog icon="document" title="Making your copy" progress={creation} />
    </Screen>
  );
}
