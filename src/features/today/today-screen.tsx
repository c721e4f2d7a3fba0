import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsBackupReminderDue } from '@/application/backup/use-backup-reminder';
import { useCurrentDate } from '@/application/date/use-current-date';
import { useTodayPrompt } from '@/application/prompts/use-today-prompt';
import { BackupReminderCard } from '@/features/backup/backup-reminder-card';
import { openEditor } from '@/features/editor/open-editor';
import { MoodCheckIn } from '@/features/mood/mood-check-in';
import { ProgramsRow } from '@/features/programs/programs-row';
import { IconButton } from '@/shared/components/icon-button';
import { ListRow } from '@/shared/components/list-row';
import { RowGroup } from '@/shared/components/row-group';
import { Screen } from '@/shared/components/screen';
import { TabHeader } from '@/shared/components/tab-header';
import { formatDate } from '@/shared/format/date-format';

import { LatestDraftRow } from './latest-draft-row';
import { PromptCard } from './prompt-card';
import { QuotaBanner } from './quota-banner';

export function TodayScreen(): ReactNode {
  const currentDate = useCurrentDate();
  const todayPrompt = useTodayPrompt();
  const isBackupReminderDue = useIsBackupReminderDue();
  const header = (
    <TabHeader eyebrow={formatDate(currentDate, 'weekdayDayMonth')} title="Today">
      <IconButton icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />
    </TabHeader>
  );

  // The prompt's length sets the position of everything below it.
  if (!todayPrompt) return <Screen header={header} />;
  return (
    <Screen header={header}>
      <PromptCard {...todayPrompt} />
      <MoodCheckIn date={currentDate} title="How is today feeling?" />
      <RowGroup>
        <LatestDraftRow />
        <ListRow icon="note" label="Write without a prompt" onPress={openEditor} />
        <ProgramsRow currentProgram={todayPrompt.currentProgram} />
      </RowGroup>
      <QuotaBanner />
      {isBackupReminderDue && <BackupReminderCard />}
    </Screen>
  );
}
