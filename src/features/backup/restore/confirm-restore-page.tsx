import type { ReactNode } from 'react';

import { hasAdditions } from '@/application/backup/compare-backup';
import { useRuntime } from '@/application/runtime/runtime';
import { countRecords } from '@/domain/backup/journal-records';
import { hasPreferenceChanges } from '@/domain/backup/restore-plan';
import { convertToLocalDateTime } from '@/domain/local-time';
import { formatNumber } from '@/domain/text';
import { listCountedKinds } from '@/features/backup/record-kinds';
import { StepIntro } from '@/features/backup/step-intro';
import { Button } from '@/shared/components/button';
import { ListRow } from '@/shared/components/list-row';
import { RowGroup } from '@/shared/components/row-group';
import { Screen } from '@/shared/components/screen';
import { formatDate } from '@/shared/format/date-format';

import type { BackupPreview } from './use-restore-flow';

interface ConfirmRestorePageProps {
  header: ReactNode;
  preview: BackupPreview;
  onConfirm: () => void;
  /** Replaces `onConfirm` when the restore would add nothing. */
  onDone: () => void;
}

function getIntroText({ comparison }: BackupPreview): { title: string; message: string } {
  if (!hasAdditions(comparison)) {
    return {
      title: 'It’s all here already',
      message: 'This phone has everything in this backup, so there is nothing to add.',
    };
  }
  return {
    title: 'Here is what it holds',
    message: comparison.isLocalJournalEmpty
      ? 'The file is whole, and all of it will be added to this phone.'
      : 'Only what is missing will be added. If an entry’s words differ, you keep both versions.',
  };
}

function formatAddedCount(addedCount: number): string {
  return addedCount === 0 ? 'Already here' : `${formatNumber(addedCount)} to add`;
}

export function ConfirmRestorePage({
  header,
  preview,
  onConfirm,
  onDone,
}: ConfirmRestorePageProps): ReactNode {
  const { clock } = useRuntime();
  const { backup, comparison } = preview;
  const { date } = convertToLocalDateTime(Date.parse(backup.manifest.createdAt), clock);
  const addedCounts = comparison.isLocalJournalEmpty ? undefined : countRecords(comparison.plan);
  return (
    <Screen
      header={header}
      footer={
        hasAdditions(comparison) ? (
          <Button label="Restore this backup" onPress={onConfirm} />
        ) : (
          <Button label="Done" onPress={onDone} />
        )
      }
    >
      <StepIntro eyebrow={`Made ${formatDate(date, 'longDate')}`} {...getIntroText(preview)} />
      <RowGroup>
        {listCountedKinds(countRecords(backup.records)).map((kind) => (
          <ListRow
            key={kind.key}
            icon={kind.icon}
            label={kind.label}
            value={addedCounts && formatAddedCount(addedCounts[kind.key])}
          />
        ))}
        {hasPreferenceChanges(comparison.plan) && (
          <ListRow icon="settings" label="Your settings" value={addedCounts && 'Some to add'} />
        )}
      </RowGroup>
    </Screen>
  );
}
