import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { usePlanAccess } from '@/application/plan/plan-access';
import { isFeatureLocked } from '@/domain/plan-access';
import type { StartedProgram } from '@/domain/program-progress';
import { ListRow } from '@/shared/components/list-row';

export function ProgramsRow({ currentProgram }: { currentProgram?: StartedProgram }): ReactNode {
  const isLocked = isFeatureLocked(usePlanAccess(), 'programs');
  return (
    <ListRow
      icon="program"
      label="Guided programs"
      description={currentProgram?.program.title}
      value={isLocked ? 'Premium' : undefined}
      onPress={() => router.navigate('/programs')}
    />
  );
}
