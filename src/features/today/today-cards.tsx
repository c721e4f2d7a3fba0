import type { PropsWithChildren, ReactNode } from 'react';

import { AnniversaryCard } from '@/features/anniversary/anniversary-card';
import { BackupReminderCard } from '@/features/backup/backup-reminder-card';
import { PastMemoryCard } from '@/features/past-memory/past-memory-card';

import { QuotaBanner } from './quota-banner';
import { useTodayCard } from './use-today-card';

/**
 * Places the optional card and the quota banner around `children`. Its queries render again on
 * each change of focus, which the rest of Today does not need to.
 */
export function TodayCards({ children }: PropsWithChildren): ReactNode {
  const card = useTodayCard();
  return (
    <>
      {card?.kind === 'anniversary' && <AnniversaryCard anniversaries={card.anniversaries} />}
      {children}
      {card?.kind === 'pastMemory' && <PastMemoryCard pastMemory={card.pastMemory} />}
      <QuotaBanner />
      {card?.kind === 'backup' && <BackupReminderCard />}
    </>
  );
}
