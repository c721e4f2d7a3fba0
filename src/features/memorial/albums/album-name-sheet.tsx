import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { saveAlbum } from '@/application/memories/album-operations';
import { useOperation } from '@/application/runtime/use-operation';
import { type Album, albumSchema } from '@/domain/album';
import { TextPromptSheet } from '@/features/memorial/text-prompt-sheet';

interface AlbumNameSheetProps {
  lovedOneId: string;
  /** The album to rename. Without it, the sheet creates one. */
  album?: Album;
  onSaved?: (albumId: string) => void;
  onClose: () => void;
}

export function AlbumNameSheet({
  lovedOneId,
  album,
  onSaved,
  onClose,
}: AlbumNameSheetProps): ReactNode {
  const [id] = useState(() => album?.id ?? randomUUID());
  const albumSave = useOperation(saveAlbum, {
    onSuccess: () => {
      onClose();
      onSaved?.(id);
    },
  });
  return (
    <TextPromptSheet
      title={album ? 'Rename album' : 'New album'}
      label="Album name"
      placeholder="Summers, Sundays, recipes"
      schema={albumSchema.shape.title}
      initialText={album?.title ?? ''}
      isSaving={albumSave.isPending}
      onSave={(title) => albumSave.mutate({ id, lovedOneId, title })}
      onClose={onClose}
    />
  );
}
