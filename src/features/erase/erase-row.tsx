import { type ReactNode, useState } from 'react';

import { Button } from '@/shared/components/button';
import { Dialog } from '@/shared/components/dialog';
import { ListRow } from '@/shared/components/list-row';

import { EraseForm } from './erase-form';

const WARNING_PARAGRAPHS = [
  'Every entry, draft, mood, photo, voice note and memory will be removed from this phone. This can’t be undone.',
  'Erasing does not cancel a subscription. You can cancel one in your app store.',
];

export function EraseRow(): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);
  return (
    <>
      <ListRow
        icon="trash"
        label="Erase all data"
        isDestructive
        accessory={null}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          icon="trash"
          tone="danger"
          title="Erase all data?"
          message={WARNING_PARAGRAPHS.join('\n\n')}
          onClose={closeDialog}
        >
          <EraseForm />
          <Button label="Keep my journal" tone="neutral" onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
