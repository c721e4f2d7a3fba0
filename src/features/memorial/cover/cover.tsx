import type { ReactNode } from 'react';

import type { LovedOne } from '@/domain/loved-one';
import { MediaImage } from '@/features/memorial/photos/media-image';
import { Landscape } from '@/shared/illustrations/landscape';

import { Wreath } from './wreath';

interface CoverProps {
  lovedOne: Pick<LovedOne, 'id' | 'name' | 'coverPhotoPath'>;
  height: number;
  /** The part of `height` that lies under the status bar. */
  topInset?: number;
}

/** The cover photo. Without one, or if its file is missing, an illustration that `id` selects. */
export function Cover({ lovedOne, height, topInset }: CoverProps): ReactNode {
  const { id, name, coverPhotoPath } = lovedOne;
  const illustration =
    parseInt(id.slice(0, 4), 16) % 2 === 0 ? (
      <Landscape height={height} />
    ) : (
      <Wreath id={id} name={name} height={height} topInset={topInset} />
    );
  if (!coverPhotoPath) return illustration;
  return <MediaImage mediaPath={coverPhotoPath} fallback={illustration} style={{ height }} />;
}
