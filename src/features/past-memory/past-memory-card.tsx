import { type ReactNode, useState } from 'react';

import { useCurrentDate } from '@/application/date/use-current-date';
import type { PastMemory } from '@/application/past-memory/find-past-memory';
import { useOperation } from '@/application/runtime/use-operation';
import { updateSettings } from '@/application/settings/settings';
import type { MemoryKind } from '@/domain/memory-item';
import type { SheetAction } from '@/shared/components/action-sheet';
import { Button } from '@/shared/components/button';
import { Card } from '@/shared/components/card';
import { CardHeader } from '@/shared/components/card-header';
import { IconBadge } from '@/shared/components/icon-badge';
import { MenuButton } from '@/shared/components/menu-button';

import { EntryPreview } from './entry-preview';
import { MemoryItemPreview } from './memory-item-preview';

const MEMORY_TITLES: Record<MemoryKind, string> = {
  photo: 'A photo you kept',
  voice: 'A recording you kept',
  text: 'A memory you wrote down',
};

/** Renders only the kind of `pastMemory` until the writer opens it. */
export function PastMemoryCard({ pastMemory }: { pastMemory: PastMemory }): ReactNode {
  const currentDate = useCurrentDate();
  const { mutate: saveSettings } = useOperation(updateSettings);
  // Opening applies to one record on one date, so any other selection starts closed.
  const selectionKey = `${currentDate}:${pastMemory.id}`;
  const [openedKey, setOpenedKey] = useState<string | null>(null);
  const isEntry = 'entryDate' in pastMemory;
  const preview = isEntry ? (
    <EntryPreview entry={pastMemory} />
  ) : (
    <MemoryItemPreview item={pastMemory} />
  );
  const actions: SheetAction[] = [
    {
      icon: 'hide',
      label: 'Not today',
      onPress: () => saveSettings({ todayCardDismissedOn: currentDate }),
    },
    {
      icon: 'close',
      label: 'Turn off looking back',
      onPress: () => saveSettings({ pastMemoryEnabled: false }),
    },
  ];
  return (
    <Card>
      <CardHeader
        badge={<IconBadge icon="history" size={44} />}
        eyebrow="Looking back"
        title={isEntry ? 'A page from your journal' : MEMORY_TITLES[pastMemory.kind]}
      >
        <MenuButton label="Looking back options" title="Looking back" actions={actions} />
      </CardHeader>
      {openedKey === selectionKey ? (
        preview
      ) : (
        <Button
          label="Open when you’re ready"
          tone="accent"
          isCompact
          onPress={() => setOpenedKey(selectionKey)}
        />
      )}
    </Card>
  );
}
