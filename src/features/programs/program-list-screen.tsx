import type { ReactNode } from 'react';

import { usePlanAccess } from '@/application/plan/plan-access';
import { usePromptHistory } from '@/application/prompts/use-prompt-history';
import { PROGRAMS } from '@/content/programs/programs';
import { isFeatureLocked } from '@/domain/plan-access';
import { openPaywall } from '@/features/paywall/open-paywall';
import { ListRow } from '@/shared/components/list-row';
import { RowGroup } from '@/shared/components/row-group';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { Section } from '@/shared/components/section';
import { Text } from '@/shared/components/text';

import { ProgramCard } from './program-card';

const STATUS_ORDER = ['active', 'paused', 'finished'] as const;

export function ProgramListScreen(): ReactNode {
  const isLocked = isFeatureLocked(usePlanAccess(), 'programs');
  const history = usePromptHistory();
  const header = <ScreenHeader title="Guided programs" />;
  if (!history) return <Screen header={header} />;

  const startedPrograms = STATUS_ORDER.flatMap((status) =>
    history.startedPrograms.filter(({ progress }) => progress.status === status),
  );
  const unstartedPrograms = PROGRAMS.filter(({ id }) =>
    startedPrograms.every(({ program }) => program.id !== id),
  );
  return (
    <Screen header={header}>
      <Text color="textSecondary">
        One prompt a day, with a few words to guide you. Each day waits for as long as you need.
      </Text>
      {isLocked && (
        <RowGroup>
          <ListRow
            icon="lock"
            label="Programs are part of Premium"
            onPress={() => openPaywall('programs')}
          />
        </RowGroup>
      )}
      {startedPrograms.length > 0 && (
        <Section title="Your programs">
          {startedPrograms.map(({ program, progress }) => (
            <ProgramCard key={program.id} program={program} progress={progress} />
          ))}
        </Section>
      )}
      {unstartedPrograms.length > 0 && (
        <Section title="When you are ready">
          {unstartedPrograms.map((program) => (
            <ProgramCard key={program.id} program={program} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
