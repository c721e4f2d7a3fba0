import { type ReactNode, useState } from 'react';

import { removeAlbum } from '@/application/memories/album-operations';
import { useOperation } from '@/application/runtime/use-operation';
import type { Album } from '@/domain/album';
import { useMediaGate } from '@/features/memorial/use-media-gate';
import { ActionSheet } from '@/shared/components/action-sheet';
import { IconButton } from '@/shared/components/icon-button';
import { navigateBack } from '@/shared/navigation/navigate-back';
import { useOverlay } from '@/shared/overlay/overlay-context';

import { AlbumNameSheet } from './album-name-sheet';

export function AlbumMenuButton({ album }: { album: Album }): ReactNode {
  const { showDialog, showToast } = useOverlay();
  const gateAction = useMediaGate();
  const [sheetName, setSheetName] = useState<'menu' | 'name' | null>(null);
  const closeSheet = (): void => setSheetName(null);
  const deletion = useOperation(removeAlbum, {
    onSuccess: () => {
      showToast('Album deleted');
      navigateBack();
    },
  });

  function confirmDeletion(): void {
    showDialog({
      icon: 'trash',
      tone: 'danger',
      title: 'Delete this album?',
      message: 'Its memories are kept, and move to the main page.',
      actions: [
        { label: 'Delete album', tone: 'danger', onPress: () => deletion.mutate(album.id) },
      ],
      dismissLabel: 'Keep it',
    });
  }

  return (
    <>
      <IconButton icon="more" label="Album options" onPress={() => setSheetName('menu')} />
      {sheetName === 'menu' && (
        <ActionSheet
          title={album.title}
          actions={[
            gateAction({ icon: 'edit', label: 'Rename', onPress: () => setSheetName('name') }),
            { icon: 'trash', label: 'Delete', isDestructive: true, onPress: confirmDeletion },
          ]}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'name' && (
        <AlbumNameSheet lovedOneId={album.lovedOneId} album={album} onClose={closeSheet} />
      )}
    </>
  );
}
