import type { ReactNode } from 'react';

import { MAX_PHOTOS_PER_PICK, pickAndImportPhotos } from '@/application/photos/pick-photos';
import type { MemoryLocation } from '@/domain/memory-item';
import { AlbumNameSheet } from '@/features/memorial/albums/album-name-sheet';
import { BusyIndicator } from '@/features/memorial/busy-indicator';
import { openAlbum, openMemoryEditor } from '@/features/memorial/memorial-routes';
import { PhotoImportStatus } from '@/features/memorial/photos/photo-import-status';
import { usePhotoImport } from '@/features/memorial/photos/use-photo-import';
import { useMediaGate } from '@/features/memorial/use-media-gate';
import { RecorderSheet } from '@/features/voice/recorder-sheet';
import { useAudioImport } from '@/features/voice/use-audio-import';
import { ActionSheet, type SheetAction } from '@/shared/components/action-sheet';

export type AddSheetName = 'menu' | 'recorder' | 'album';

interface AddMemorySheetsProps {
  location: MemoryLocation;
  sheetName: AddSheetName | null;
  onSheetChange: (sheetName: AddSheetName | null) => void;
}

/** The add-item sheet and what it leads to. It stays mounted, because an import outlives the sheet. */
export function AddMemorySheets({
  location,
  sheetName,
  onSheetChange,
}: AddMemorySheetsProps): ReactNode {
  const { lovedOneId, albumId } = location;
  const gateAction = useMediaGate();
  const audioImport = useAudioImport(location);
  const photoImport = usePhotoImport((runtime, options) =>
    pickAndImportPhotos(runtime, { ...options, target: { ...location, isCover: false } }),
  );
  const closeSheet = (): void => onSheetChange(null);

  const actions: SheetAction[] = [
    {
      icon: 'note',
      label: 'Write a memory',
      description: 'Their words, or a moment you shared',
      onPress: () => openMemoryEditor({ lovedOneId, albumId: albumId ?? undefined }),
    },
    gateAction({
      icon: 'photo',
      label: 'Add photos',
      description: `Up to ${MAX_PHOTOS_PER_PICK} at a time`,
      onPress: photoImport.startImport,
    }),
    gateAction({
      icon: 'microphone',
      label: 'Record a voice note',
      description: 'Up to 5 minutes',
      onPress: () => onSheetChange('recorder'),
    }),
    gateAction({
      icon: 'audioFile',
      label: 'Add an audio file',
      description: 'Their own voice, like a saved voicemail',
      onPress: audioImport.importAudio,
    }),
  ];
  if (albumId === null) {
    actions.push(
      gateAction({
        icon: 'album',
        label: 'New album',
        description: 'For memories that belong together',
        onPress: () => onSheetChange('album'),
      }),
    );
  }

  return (
    <>
      {sheetName === 'menu' && (
        <ActionSheet title="Add a memory" actions={actions} onClose={closeSheet} />
      )}
      {sheetName === 'recorder' && <RecorderSheet {...location} onClose={closeSheet} />}
      {sheetName === 'album' && (
        <AlbumNameSheet lovedOneId={lovedOneId} onSaved={openAlbum} onClose={closeSheet} />
      )}
      {audioImport.isImporting && <BusyIndicator label="Adding the audio file" />}
      <PhotoImportStatus {...photoImport} />
    </>
  );
}
