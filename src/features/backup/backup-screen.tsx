import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { readRecordCounts } from '@/application/backup/read-journal-records';
import { useLastBackupDate } from '@/application/backup/use-backup-reminder';
import { useScreenQuery } from '@/application/runtime/use-screen-query';
import { hasRecords } from '@/domain/backup/journal-records';
import { Button } from '@/shared/components/button';
import { HeroCard } from '@/shared/components/hero-card';
import { ListRow } from '@/shared/components/list-row';
import { RowGroup } from '@/shared/components/row-group';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { Section } from '@/shared/components/section';
import { Text } from '@/shared/components/text';
import { formatDate } from '@/shared/format/date-format';

import { RecordCountGrid } from './record-count-grid';

function BackupStatusCard({ hasContent }: { hasContent: boolean }): ReactNode {
  const lastBackupDate = useLastBackupDate();
  return (
    <HeroCard>
      <Text variant="eyebrow" color="onHeroMuted">
        Last backup
      </Text>
      <Text role="heading" variant="title" color="onHero">
        {lastBackupDate ? formatDate(lastBackupDate, 'longDate') : 'None yet'}
      </Text>
      <Text color="onHeroMuted">
        {hasContent
          ? 'Your journal lives only on this phone. A backup is one locked file that brings it all back on another.'
          : 'Once you have written something, you can keep it safe here in one locked file.'}
      </Text>
      {hasContent && (
        <Button
          label="Make a backup"
          icon="archive"
          tone="heroPrimary"
          onPress={() => router.navigate('/backup/create')}
        />
      )}
    </HeroCard>
  );
}

export function BackupScreen(): ReactNode {
  const counts = useScreenQuery(['record-counts'], readRecordCounts);
  const header = <ScreenHeader title="Backup" />;
  if (!counts) return <Screen header={header} />;

  const hasContent = hasRecords(counts);
  return (
    <Screen header={header}>
      <BackupStatusCard hasContent={hasContent} />
      <RowGroup>
        <ListRow
          icon="history"
          label="Restore from a backup"
          description="Adds what is missing, deletes nothing"
          onPress={() => router.navigate('/backup/restore')}
        />
        {hasContent && (
          <ListRow
            icon="document"
            label="Make a readable copy"
            description="To read or print on any computer"
            onPress={() => router.navigate('/backup/readable-copy')}
          />
        )}
      </RowGroup>
      {hasContent && (
        <Section title="On this phone">
          <RecordCountGrid counts={counts} />
        </Section>
      )}
    </Screen>
  );
}
