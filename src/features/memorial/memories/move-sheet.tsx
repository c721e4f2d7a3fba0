import { type ReactNode, useState } from 'react';

import { editMemory } from '@/application/memories/memory-operations';
import { useOperation } from '@/application/runtime/use-operation';
import type { MemoryItem } from '@/domain/memory-item';
import { AlbumNameSheet } from '@/features/memorial/albums/album-name-sheet';
import { useAlbums } from '@/features/memorial/albums/use-albums';
import { Button } from '@/shared/components/button';
import { ListRow } from '@/shared/components/list-row';
import { RowGroup } from '@/shared/components/row-group';
import { Sheet } from '@/shared/components/sheet';
import { useOverlay } from '@/shared/overlay/overlay-context';

export function MoveSheet({ item, onClose }: { item: MemoryItem; onClose: () => void }): ReactNode {
  const { showToast } = useOverlay();
  const otherAlbums = useAlbums(item.lovedOneId)?.filter((album) => album.id !== item.albumId);
  const [isCreatingAlbum, setIsCreatingAlbum] = useState(false);
  const move = useOperation(editMemory, { onSuccess: () => showToast('Moved') });

  function moveItem(albumId: string | null): void {
    move.mutate({ id: item.id, albumId });
    onClose();
  }

  if (isCreatingAlbum) {
    return <AlbumNameSheet lovedOneId={item.lovedOneId} onSaved={moveItem} onClose={onClose} />;
  }
  if (!otherAlbums) return null;
  return (
    <Sheet title="Move to" onClose={onClose}>
      {(item.albumId !== null || otherAlbums.length > 0) && (
        <RowGroup>
          {item.albumId !== null && (
            <ListRow icon="memorial" label="Their main page" onPress={() => moveItem(null)} />
          )}
          {otherAlbums.map(({ id, title }) => (
            <ListRow key={id} icon="album" label={title} onPress={() => moveItem(id)} />
          ))}
        </RowGroup>
      )}
      <Button label="New album" icon="add" tone="accent" onPress={() => setIsCreatingAlbum(true)} />
    </Sheet>
  );
}
