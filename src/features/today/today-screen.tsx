import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentDate } from '@/application/date/use-current-date';
import { useTodayPrompt } from '@/application/prompts/use-today-prompt';
import { openEditor } from '@/features/editor/open-editor';
import { MoodCheckIn } from '@/features/mood/mood-check-in';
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
import { TodayCards } from './today-cards';

export function TodayScreen(): ReactNode {
  const currentDate = useCurrentDate();
  const todayPrompt = useTodayPrompt();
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
      <TodayCards>
        <RowGroup>
          <LatestDraftRow />
          <ListRow icon="note" label="Write without a prompt" onPress={openEditor} />
          <ProgramsRow currentProgram={todayPrompt.currentProgram} />
        </RowGroup>
      </TodayCards>
    </Screen>
  );
}
