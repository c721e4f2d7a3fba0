import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MediaImage } from '@/features/memorial/photos/media-image';
import { Sprig } from '@/shared/illustrations/sprig';
import { RADIUS } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

export const ALBUM_COVER_HEIGHT = 112;
const MOSAIC_GAP = 2;

/** A mosaic of three photos, one photo if there are fewer, or the sprig if there are none. */
export function AlbumCover({ photoPaths }: { photoPaths: readonly string[] }): ReactNode {
  const styles = useStyles();
  const [mainPath, ...sidePaths] = photoPaths;
  if (mainPath === undefined) {
    return (
      <View style={[styles.frame, styles.emptyFrame]}>
        <Sprig height={76} color="highlight" />
      </View>
    );
  }
  return (
    <View style={styles.frame}>
      <MediaImage mediaPath={mainPath} isThumbnail style={styles.mainPhoto} />
      {sidePaths.length === 2 && (
        <View style={styles.sideColumn}>
          {sidePaths.map((path) => (
            <MediaImage key={path} mediaPath={path} isThumbnail style={styles.sidePhoto} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    height: ALBUM_COVER_HEIGHT,
    flexDirection: 'row',
    gap: MOSAIC_GAP,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
  },
  emptyFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.highlightSurface,
  },
  mainPhoto: { flex: 1.8 },
  sideColumn: { flex: 1, gap: MOSAIC_GAP },
  sidePhoto: { flex: 1 },
}));
