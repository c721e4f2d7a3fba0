import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import type { JournalExport } from '@/application/backup/staged-archive';
import { useErrorDialog } from '@/application/errors/use-error-dialog';
import { useRuntime } from '@/application/runtime/runtime';
import { useOperation } from '@/application/runtime/use-operation';
import { formatCount } from '@/domain/text';
import { ProgressDialog } from '@/features/backup/progress-dialog';
import { useCancellableOperation } from '@/features/backup/use-cancellable-operation';
import type { ExportedFile } from '@/infrastructure/files/file-exporter';
import { discardStagingDirectory } from '@/infrastructure/files/temporary-files';
import { Button } from '@/shared/components/button';
import { Notice } from '@/shared/components/notice';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';

interface SaveArchivePageProps {
  title: string;
  journalExport: JournalExport;
  onSaved: () => void;
  onShareClosed?: () => void;
}

/**
 * Waits for a tap, so that no system sheet opens over the lock screen after a long export.
 * Leaving the page deletes the staged archive.
 */
export function SaveArchivePage({
  title,
  journalExport: { archive, missingFileCount },
  onSaved,
  onShareClosed,
  children,
}: PropsWithChildren<SaveArchivePageProps>): ReactNode {
  const { fileSystem } = useRuntime();
  const showErrorDialog = useErrorDialog();
  const isInUseRef = useRef(false);
  const saving = useCancellableOperation(
    ({ fileExporter }, file: ExportedFile, options) => fileExporter.saveFile(file, options),
    { onSuccess: (result) => result === 'saved' && onSaved(), onError: showErrorDialog },
  );
  const sharing = useOperation(
    ({ fileExporter }) => {
      // An Android receiver reads the file after the sheet closes, so the next launch deletes it.
      isInUseRef.current = Platform.OS === 'android';
      return fileExporter.shareFile(archive);
    },
    { onSuccess: () => onShareClosed?.() },
  );

  useEffect(
    () => () => {
      if (!isInUseRef.current) void discardStagingDirectory(fileSystem, archive.directoryUri);
    },
    [fileSystem, archive],
  );

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <>
          <Button
            label="Save to a folder"
            icon="download"
            disabled={sharing.isPending}
            onPress={() => saving.startOperation(archive)}
          />
          <Button
            label="Share"
            icon="share"
            tone="neutral"
            isBusy={sharing.isPending}
            onPress={() => sharing.mutate()}
          />
        </>
      }
    >
      {children}
      {missingFileCount > 0 && (
        <Notice
          title={`${formatCount(missingFileCount, 'photo or recording', 'photos or recordings')} couldn’t be found on this phone`}
          message="Everything else is in the file."
        />
      )}
      <ProgressDialog icon="download" title="Saving the file" progress={saving} />
    </Screen>
  );
}
