import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLovedOne } from '@/application/loved-ones/use-loved-one';
import type { Album } from '@/domain/album';
import { formatMemoryCount } from '@/features/memorial/memorial-text';
import { AddMemorySheets, type AddSheetName } from '@/features/memorial/memories/add-memory-sheets';
import { ListInvitation } from '@/features/memorial/memories/list-invitation';
import { MemoryList } from '@/features/memorial/memories/memory-list';
import { UnsavedMemories } from '@/features/memorial/memories/unsaved-memories';
import { useMemoryRows } from '@/features/memorial/memories/use-memory-rows';
import { useMediaGate } from '@/features/memorial/use-media-gate';
import { Button } from '@/shared/components/button';
import { IconButton } from '@/shared/components/icon-button';
import { ScreenFrame } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';

import { AlbumMenuButton } from './album-menu-button';

const PHOTO_COLUMN_COUNT = 3;

export function AlbumPage({ album }: { album: Album }): ReactNode {
  const location = { lovedOneId: album.lovedOneId, albumId: album.id };
  const lovedOne = useLovedOne(album.lovedOneId);
  const { rows, memoryCount, loadNextPage } = useMemoryRows(location, PHOTO_COLUMN_COUNT);
  const [addSheetName, setAddSheetName] = useState<AddSheetName | null>(null);
  const gateAction = useMediaGate();
  const addAction = gateAction({ label: 'Add a memory', onPress: () => setAddSheetName('menu') });
  return (
    <ScreenFrame
      header={
        <ScreenHeader>
          <IconButton
            icon="add"
            tone="primary"
            label={addAction.label}
            onPress={addAction.onPress}
          />
          <AlbumMenuButton album={album} />
        </ScreenHeader>
      }
    >
      {rows && (
        <MemoryList
          data={rows}
          onEndReached={loadNextPage}
          ListHeaderComponent={
            <View style={styles.header}>
              <View style={styles.titles}>
                <Text variant="eyebrow" color="accent">
                  {lovedOne?.name}
                </Text>
                <Text role="heading" variant="display">
                  {album.title}
                </Text>
                {memoryCount > 0 && (
                  <Text variant="caption" color="textMuted">
                    {formatMemoryCount(memoryCount)}
                  </Text>
                )}
              </View>
              <UnsavedMemories lovedOneId={album.lovedOneId} />
            </View>
          }
          ListEmptyComponent={
            <ListInvitation message="Room for photos, voices and words.">
              <Button label="Add the first memory" tone="accent" onPress={addAction.onPress} />
            </ListInvitation>
          }
        />
      )}
      <AddMemorySheets
        location={location}
        sheetName={addSheetName}
        onSheetChange={setAddSheetName}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  titles: { gap: SPACING.xs },
});
