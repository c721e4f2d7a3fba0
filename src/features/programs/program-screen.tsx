import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { usePlanAccess } from '@/application/plan/plan-access';
import { usePromptHistory } from '@/application/prompts/use-prompt-history';
import { findProgram } from '@/content/programs/programs';
import { isProgramLocked } from '@/domain/program';
import { Notice } from '@/shared/components/notice';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';

import { ProgramActions } from './program-actions';
import { ProgramDayList } from './program-day-list';
import { ProgramHero } from './program-hero';
import { ProgramSuitability } from './program-suitability';

export function ProgramScreen(): ReactNode {
  const program = findProgram(useLocalSearchParams<{ id: string }>().id);
  const access = usePlanAccess();
  const history = usePromptHistory();
  const header = <ScreenHeader title="Program" />;
  if (!program) return <Redirect href="/programs" />;
  if (!history) return <Screen header={header} />;

  const isLocked = isProgramLocked(access, program);
  const progress = history.startedPrograms.find(
    (startedProgram) => startedProgram.program.id === program.id,
  )?.progress;
  return (
    <Screen
      header={header}
      footer={<ProgramActions program={program} progress={progress} isLocked={isLocked} />}
    >
      <ProgramHero program={program} progress={progress} />
      {progress?.status === 'finished' && (
        <Notice
          tone="accent"
          icon="leaf"
          title={`You gave this ${program.lengthDays} days`}
          message="What you wrote is in your journal, whenever you want to come back to it."
        />
      )}
      {isLocked && progress && progress.status !== 'finished' && (
        <Notice
          icon="lock"
          title="Your place is kept"
          message={`With Premium, you can pick up again at day ${progress.currentDay}.`}
        />
      )}
      {!progress && <ProgramSuitability program={program} />}
      <ProgramDayList program={program} progress={progress} isLocked={isLocked} />
      {progress && <ProgramSuitability program={program} />}
    </Screen>
  );
}
