import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLovedOne } from '@/application/loved-ones/use-loved-one';
import { pickAndImportPhotos } from '@/application/photos/pick-photos';
import { HiddenEntriesRow } from '@/features/journal/hidden-entries-row';
import { AlbumStrip } from '@/features/memorial/albums/album-strip';
import { useAlbums } from '@/features/memorial/albums/use-albums';
import { AddMemorySheets, type AddSheetName } from '@/features/memorial/memories/add-memory-sheets';
import { MemoryList } from '@/features/memorial/memories/memory-list';
import { useMemoryRows } from '@/features/memorial/memories/use-memory-rows';
import { MissingPage } from '@/features/memorial/missing-page';
import { PhotoImportStatus } from '@/features/memorial/photos/photo-import-status';
import { usePhotoImport } from '@/features/memorial/photos/use-photo-import';
import { ScreenFrame } from '@/shared/components/screen';
import { SPACING } from '@/shared/theme/metrics';

import { PAGE_BAR_HEIGHT, PageBar } from './page-bar';
import { PageHeader } from './page-header';
import { PageMenuButton } from './page-menu-button';
import { SectionEmptyState, SectionHeader } from './page-section';
import type { SectionName } from './section-tabs';
import { useLinkedEntryRows } from './use-linked-entry-rows';

const PHOTO_COLUMN_COUNT = 2;
/** The height of the cover below the status bar, as a fraction of the window's. */
const COVER_HEIGHT_FRACTIONS = { photo: 0.33, illustration: 0.21 };

export function LovedOneScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const location = { lovedOneId: id, albumId: null };
  const insets = useSafeAreaInsets();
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
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const openAddSheet = (): void => {
    setSectionName('memories');
    setAddSheetName('menu');
  };

  if (!lovedOne || !albums || !memories.rows) return <MissingPage isLoading={lovedOne !== null} />;

  const section = sectionName === 'memories' ? memories : entries;
  const coverType = lovedOne.coverPhotoPath ? 'photo' : 'illustration';
  const coverHeight = Math.round(windowHeight * COVER_HEIGHT_FRACTIONS[coverType]);
  return (
    <ScreenFrame isEdgeToEdge>
      <PageBar lovedOne={lovedOne} isOpaque={isCoverHidden} onAddMemory={openAddSheet}>
        <PageMenuButton lovedOne={lovedOne} onPickCover={coverImport.startImport} />
      </PageBar>
      <MemoryList
        data={section.rows}
        onEndReached={section.loadNextPage}
        onScroll={({ nativeEvent }) =>
          setIsCoverHidden(nativeEvent.contentOffset.y > coverHeight - PAGE_BAR_HEIGHT)
        }
        ListHeaderComponent={
          <>
            <PageHeader
              lovedOne={lovedOne}
              coverHeight={insets.top + coverHeight}
              onAddMemory={openAddSheet}
            />
            {albums.length > 0 && (
              <AlbumStrip albums={albums} onCreateAlbum={() => setAddSheetName('album')} />
            )}
            <SectionHeader
              lovedOneId={id}
              memoryCount={memories.memoryCount}
              sectionName={sectionName}
              onSectionChange={setSectionName}
            />
          </>
        }
        ListEmptyComponent={
          section.rows && (
            <SectionEmptyState
              sectionName={sectionName}
              onPickCover={lovedOne.coverPhotoPath ? undefined : coverImport.startImport}
              onAddMemory={openAddSheet}
            />
          )
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {sectionName === 'journal' && <HiddenEntriesRow lovedOneId={id} />}
          </View>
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

const styles = StyleSheet.create({ footer: { paddingHorizontal: SPACING.gutter } });
