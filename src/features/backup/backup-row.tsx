import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useLastBackupDate } from '@/application/backup/use-backup-reminder';
import { ListRow } from '@/shared/components/list-row';
import { formatDate } from '@/shared/format/date-format';

export function BackupRow(): ReactNode {
  const lastBackupDate = useLastBackupDate();
  return (
    <ListRow
      icon="archive"
      label="Backup and restore"
      description={
        lastBackupDate ? `Last backup: ${formatDate(lastBackupDate, 'longDate')}` : 'No backup yet'
      }
      onPress={() => router.navigate('/backup')}
    />
  );
}
