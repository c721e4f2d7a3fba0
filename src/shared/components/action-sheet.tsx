import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from './list-row';
import { RowGroup } from './row-group';
import { Sheet } from './sheet';

export type SheetAction = ListRowProps & { onPress: () => void };

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** A menu. Choosing an action closes the sheet first. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            accessory={null}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
