import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PhotoItem } from '@/domain/memory-item';
import { openPhotoViewer } from '@/features/memorial/memorial-routes';
import { useAddedDateText } from '@/features/memorial/memories/use-added-date-text';
import { Touchable } from '@/shared/components/touchable';
import { RADIUS } from '@/shared/theme/metrics';

import { MediaImage } from './media-image';

export const MEMORY_GAP = 10;

function PhotoTile({ photo, isFullWidth }: { photo: PhotoItem; isFullWidth: boolean }): ReactNode {
  const addedDateText = useAddedDateText(photo.createdAt);
  return (
    <Touchable
      aria-label={`Photo: ${photo.caption || addedDateText}`}
      style={styles.tile}
      onPress={() => openPhotoViewer(photo.id)}
    >
      <MediaImage
        mediaPath={photo.filePath}
        isThumbnail={!isFullWidth}
        style={[styles.image, { aspectRatio: isFullWidth ? 3 / 2 : 1 }]}
      />
    </Touchable>
  );
}

/** The photos share the row's width, so a short row leaves no hole. */
export function PhotoRow({ photos }: { photos: readonly PhotoItem[] }): ReactNode {
  return (
    <View style={styles.row}>
      {/* An index key lets the list reuse the native image views when it recycles the row. */}
      {photos.map((photo, index) => (
        <PhotoTile key={index} photo={photo} isFullWidth={photos.length === 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: MEMORY_GAP },
  tile: { flex: 1 },
  image: { borderRadius: RADIUS.card },
});
