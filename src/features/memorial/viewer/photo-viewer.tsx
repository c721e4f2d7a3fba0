import { type ReactNode, useEffect, useState } from 'react';

import { useScreenQuery } from '@/application/runtime/use-screen-query';
import type { MemoryItem, PhotoItem } from '@/domain/memory-item';
import { formatNumber } from '@/domain/text';
import { MemoryMenuButton } from '@/features/memorial/memories/memory-menu-button';
import { MissingPage } from '@/features/memorial/missing-page';
import { listPhotoItems } from '@/infrastructure/database/memory-item-repository';
import { ScreenFrame } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { Text } from '@/shared/components/text';
import { useAnnouncement } from '@/shared/hooks/use-announcement';
import { navigateBack } from '@/shared/navigation/navigate-back';

import { PhotoPager } from './photo-pager';
import { ViewerFooter } from './viewer-footer';

function PhotoGallery({
  photos,
  initialId,
}: {
  photos: PhotoItem[];
  initialId: string;
}): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState(() =>
    Math.max(
      0,
      photos.findIndex((photo) => photo.id === initialId),
    ),
  );
  // After a move or a deletion, the next photo takes the same index.
  const index = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[index];
  const isEmpty = photos.length === 0;
  const positionText = `${formatNumber(index + 1)} of ${formatNumber(photos.length)}`;
  useAnnouncement(photo && `${photo.caption || 'Photo'}, ${positionText}`);

  useEffect(() => {
    if (isEmpty) navigateBack();
  }, [isEmpty]);

  if (!photo) return <ScreenFrame />;
  const position = (
    <Text variant="mono" color="textSecondary" align="center">
      {positionText}
    </Text>
  );
  return (
    <ScreenFrame
      header={
        <ScreenHeader center={position}>
          <MemoryMenuButton item={photo} />
        </ScreenHeader>
      }
    >
      <PhotoPager photos={photos} index={index} onIndexChange={setSelectedIndex} />
      <ViewerFooter
        photo={photo}
        index={index}
        photoCount={photos.length}
        onIndexChange={setSelectedIndex}
      />
    </ScreenFrame>
  );
}

/** Pages through the photos that share the album, or the page, of `initialPhoto`. */
export function PhotoViewer({ initialPhoto }: { initialPhoto: MemoryItem }): ReactNode {
  const { id, lovedOneId, albumId } = initialPhoto;
  const photos = useScreenQuery(
    ['photos', lovedOneId, albumId],
    ({ database }) => listPhotoItems(database, { lovedOneId, albumId }),
    { gcTime: 0 },
  );
  return photos ? <PhotoGallery photos={photos} initialId={id} /> : <MissingPage isLoading />;
}
