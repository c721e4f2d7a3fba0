import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentDate } from '@/application/date/use-current-date';
import { useTodayPrompt } from '@/application/prompts/use-today-prompt';
import { AnniversaryCard } from '@/features/anniversary/anniversary-card';
import { BackupReminderCard } from '@/features/backup/backup-reminder-card';
import { openEditor } from '@/features/editor/open-editor';
import { MoodCheckIn } from '@/features/mood/mood-check-in';
import { PastMemoryCard } from '@/features/past-memory/past-memory-card';
import { ProgramsRow } from '@/features/programs/programs-row';
import { openSupport } from '@/features/support/open-support';
import { IconButton } from '@/shared/components/icon-button';
import { ListRow } from '@/shared/components/list-row';
import { RowGroup } from '@/shared/components/row-group';
import { Screen } from '@/shared/components/screen';
import { TabHeader } from '@/shared/components/tab-header';
import { formatDate } from '@/shared/format/date-format';

import { LatestDraftRow } from './latest-draft-row';
import { PromptCard } from './prompt-card';
import { QuotaBanner } from './quota-banner';
import { useTodayCard } from './use-today-card';

export function TodayScreen(): ReactNode {
  const currentDate = useCurrentDate();
  const todayPrompt = useTodayPrompt();
  const card = useTodayCard();
  const header = (
    <TabHeader eyebrow={formatDate(currentDate, 'weekdayDayMonth')} title="Today">
      <IconButton icon="support" label="Support" onPress={openSupport} />
      <IconButton icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />
    </TabHeader>
  );

  // The prompt's length sets the position of everything below it.
  if (!todayPrompt) return <Screen header={header} />;
  return (
    <Screen header={header}>
      <PromptCard {...todayPrompt} />
      <MoodCheckIn date={currentDate} title="How is today feeling?" />
      {card?.kind === 'anniversary' && <AnniversaryCard anniversaries={card.anniversaries} />}
      <RowGroup>
        <LatestDraftRow />
        <ListRow icon="note" label="Write without a prompt" onPress={openEditor} />
        <ProgramsRow currentProgram={todayPrompt.currentProgram} />
      </RowGroup>
      {card?.kind === 'pastMemory' && <PastMemoryCard pastMemory={card.pastMemory} />}
      <QuotaBanner />
      {card?.kind === 'backup' && <BackupReminderCard />}
    </Screen>
  );
}
