import type { ReactNode } from 'react';

import type { Program } from '@/domain/program';
import { ListRow } from '@/shared/components/list-row';
import { RowGroup } from '@/shared/components/row-group';

export function ProgramSuitability({ program }: { program: Program }): ReactNode {
  return (
    <RowGroup>
      <ListRow icon="heart" label="When it may suit you" description={program.audience} />
      <ListRow icon="clock" label="When to leave it for later" description={program.caution} />
    </RowGroup>
  );
}
