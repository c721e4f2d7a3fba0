import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { readRecordCounts } from '@/application/backup/read-journal-records';
import { useLastBackupDate } from '@/application/backup/use-backup-reminder';
import { useScreenQuery } from '@/application/runtime/use-screen-query';
import { hasRecords } from '@/domain/backup/journal-records';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { HeroCard } from '@/shared/components/hero-card';
import { ListRow } from '@/shared/components/list-row';
import { RowGroup } from '@/shared/components/row-group';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { Section } from '@/shared/components/section';
import { Text } from '@/shared/components/text';
import { formatDate } from '@/shared/format/date-format';

import { listCountedKinds } from './record-kinds';

function openRestore(): void {
  router.navigate('/backup/restore');
}

function BackupStatusCard(): ReactNode {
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
        Your journal lives only on this phone. A backup is one locked file that brings it all back
        on another.
      </Text>
      <Button
        label="Make a backup"
        icon="archive"
        tone="heroPrimary"
        onPress={() => router.navigate('/backup/create')}
      />
    </HeroCard>
  );
}

export function BackupScreen(): ReactNode {
  const counts = useScreenQuery(['record-counts'], readRecordCounts);
  const header = <ScreenHeader title="Backup" />;
  if (!counts) return <Screen header={header} />;

  if (!hasRecords(counts)) {
    return (
      <Screen header={header}>
        <EmptyState
          title="Nothing to back up yet"
          message="Once you’ve written something, you can keep a safe copy from here."
        >
          <Button label="Restore from a backup" icon="history" onPress={openRestore} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <BackupStatusCard />
      <RowGroup>
        <ListRow
          icon="history"
          label="Restore from a backup"
          description="Adds what is missing, deletes nothing"
          onPress={openRestore}
        />
        <ListRow
          icon="document"
          label="Make a readable copy"
          description="To read or print on any computer"
          onPress={() => router.navigate('/backup/readable-copy')}
        />
      </RowGroup>
      <Section title="On this phone">
        <RowGroup>
          {listCountedKinds(counts).map(({ key, icon, label }) => (
            <ListRow key={key} icon={icon} label={label} />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
