import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useLovedOne } from '@/application/loved-ones/use-loved-one';
import { pickAndImportPhotos } from '@/application/photos/pick-photos';
import { AlbumStrip } from '@/features/memorial/albums/album-strip';
import { useAlbums } from '@/features/memorial/albums/use-albums';
import { AddMemorySheets, type AddSheetName } from '@/features/memorial/memories/add-memory-sheets';
import { useMemoryRows } from '@/features/memorial/memories/use-memory-rows';
import { MissingPage } from '@/features/memorial/missing-page';
import { PhotoImportStatus } from '@/features/memorial/photos/photo-import-status';
import { usePhotoImport } from '@/features/memorial/photos/use-photo-import';
import { ScreenFrame } from '@/shared/components/screen';

import { PageHeader } from './page-header';
import { PageLayout } from './page-layout';
import { SectionEmptyState, SectionFooter, SectionHeader } from './page-section';
import type { SectionName } from './section-tabs';
import { useLinkedEntryRows } from './use-linked-entry-rows';

const PHOTO_COLUMN_COUNT = 2;
/** The height of the cover below the status bar, as a fraction of the window's. */
const COVER_HEIGHT_FRACTIONS = { photo: 0.33, illustration: 0.21 };

export function LovedOneScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const location = { lovedOneId: id, albumId: null };
  const windowHeight = useWindowDimensions().height;
  const lovedOne = useLovedOne(id);
  const albums = useAlbums(id);
  const memories = useMemoryRows(location, PHOTO_COLUMN_COUNT);
  const entries = useLinkedEntryRows(id);
  const coverImport = usePhotoImport((runtime, options) =>
    pickAndImportPhotos(runtime, { ...options, target: { ...location, isCover: true } }),
  );
  const [sectionName, setSectionName] = useState<SectionName>('memories');
  const [addSheetName, setAddSheetName] = useState<AddSheetName | null>(null);
  const openAlbumSheet = useCallback(() => setAddSheetName('album'), []);
  const openAddSheet = useCallback(() => {
    setSectionName('memories');
    setAddSheetName('menu');
  }, []);

  if (!lovedOne || !albums || !memories.rows) return <MissingPage isLoading={lovedOne !== null} />;

  const section = sectionName === 'memories' ? memories : entries;
  const coverType = lovedOne.coverPhotoPath ? 'photo' : 'illustration';
  const coverHeight = Math.round(windowHeight * COVER_HEIGHT_FRACTIONS[coverType]);
  const albumMemoryCount = albums.reduce((sum, album) => sum + album.memoryCount, 0);
  return (
    <ScreenFrame isEdgeToEdge>
      <PageLayout
        lovedOne={lovedOne}
        coverHeight={coverHeight}
        onAddMemory={openAddSheet}
        onPickCover={coverImport.startImport}
        data={section.rows}
        onEndReached={section.loadNextPage}
        ListHeaderComponent={
          <>
            <PageHeader lovedOne={lovedOne} coverHeight={coverHeight} onAddMemory={openAddSheet} />
            {albums.length > 0 && <AlbumStrip albums={albums} onCreateAlbum={openAlbumSheet} />}
            <SectionHeader
              lovedOneId={id}
              memoryCount={memories.memoryCount + albumMemoryCount}
              sectionName={sectionName}
              onSectionChange={setSectionName}
            />
          </>
        }
        ListEmptyComponent={
          section.rows && (
            <SectionEmptyState
              sectionName={sectionName}
              albumMemoryCount={albumMemoryCount}
              onPickCover={lovedOne.coverPhotoPath ? undefined : coverImport.startImport}
              onAddMemory={openAddSheet}
            />
          )
        }
        ListFooterComponent={
          <SectionFooter
            lovedOneId={id}
            sectionName={sectionName}
            albumMemoryCount={albumMemoryCount}
          />
        }
      />
      <AddMemorySheets
        location={location}
        sheetName={addSheetName}
        onSheetChange={setAddSheetName}
      />
      <PhotoImportStatus {...coverImport} />
    </ScreenFrame>
  );
}
