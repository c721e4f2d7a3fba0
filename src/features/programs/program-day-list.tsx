import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentDate } from '@/application/date/use-current-date';
import { useScreenQuery } from '@/application/runtime/use-screen-query';
import type { Program, ProgramPrompt } from '@/domain/program';
import { findPendingPrompt, type ProgramProgress } from '@/domain/program-progress';
import { openEditor } from '@/features/editor/open-editor';
import { findLatestEntryIds } from '@/infrastructure/database/prompt-answer-repository';
import { RowGroup } from '@/shared/components/row-group';

import { ProgramDayRow, type ProgramDayRowProps } from './program-day-row';

interface ProgramDayListProps {
  program: Program;
  progress: ProgramProgress | undefined;
  isLocked: boolean;
}

export function ProgramDayList({ program, progress, isLocked }: ProgramDayListProps): ReactNode {
  const currentDate = useCurrentDate();
  const promptIds = program.prompts.map(({ id }) => id);
  const entryIds = useScreenQuery(['programEntryIds', program.id], ({ database }) =>
    findLatestEntryIds(database, promptIds),
  );
  const pendingPrompt =
    progress?.status === 'active'
      ? findPendingPrompt({ program, progress }, currentDate)
      : undefined;

  function getRowState(prompt: ProgramPrompt): Pick<ProgramDayRowProps, 'status' | 'onPress'> {
    if (progress?.completedDays.includes(prompt.programDay)) {
      // A day stays written after its entry is deleted.
      const entryId = entryIds?.[prompt.id];
      if (!entryId) return { status: 'written' };
      return { status: 'written', onPress: () => router.navigate(`/entry/${entryId}`) };
    }
    if (isLocked) return { status: 'locked' };
    if (prompt.id !== pendingPrompt?.id) return { status: 'upcoming' };
    return { status: 'pending', onPress: () => openEditor({ promptId: prompt.id }) };
  }

  return (
    <RowGroup>
      {program.prompts.map((prompt) => (
        <ProgramDayRow key={prompt.id} prompt={prompt} {...getRowState(prompt)} />
      ))}
    </RowGroup>
  );
}
