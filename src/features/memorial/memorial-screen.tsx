import type { ReactNode } from 'react';

import { useScreenQuery } from '@/application/runtime/use-screen-query';
import { listLovedOneSummaries } from '@/infrastructure/database/loved-one-repository';
import { Button } from '@/shared/components/button';
import { IconButton } from '@/shared/components/icon-button';
import { Screen } from '@/shared/components/screen';
import { TabHeader } from '@/shared/components/tab-header';

import { LovedOneCard } from './loved-one-card';
import { MemorialEmptyState } from './memorial-empty-state';
import { openLovedOneForm } from './memorial-routes';

export function MemorialScreen(): ReactNode {
  const lovedOnes = useScreenQuery(['lovedOneSummaries'], ({ database }) =>
    listLovedOneSummaries(database),
  );
  const isEmpty = lovedOnes?.length === 0;
  return (
    <Screen
      header={
        <TabHeader eyebrow="Remembering" title="Memorial">
          {!isEmpty && (
            <IconButton icon="add" label="Add someone" tone="primary" onPress={openLovedOneForm} />
          )}
        </TabHeader>
      }
    >
      {isEmpty && (
        <MemorialEmptyState>
          <Button label="Add someone" icon="add" onPress={openLovedOneForm} />
        </MemorialEmptyState>
      )}
      {lovedOnes?.map((lovedOne) => (
        <LovedOneCard key={lovedOne.id} lovedOne={lovedOne} />
      ))}
    </Screen>
  );
}
