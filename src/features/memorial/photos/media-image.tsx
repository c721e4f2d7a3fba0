import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useRuntime } from '@/application/runtime/runtime';
import { getLoadableMediaUri } from '@/infrastructure/files/media-files';
import { Icon } from '@/shared/components/icon';
import { createStyleHook } from '@/shared/theme/theme';

/** A crop favors the upper part of a photo, where faces usually are. */
const CROP_POSITION = { top: '35%', left: '50%' };

interface MediaImageProps extends Pick<ImageProps, 'onLoad'> {
  mediaPath: string;
  /** Without a label the image is decorative. */
  label?: string;
  contentFit?: 'cover' | 'contain';
  /**
   * On iOS, decodes the photo to fit inside the frame, so that a grid holds no full-size bitmaps.
   * The crop then enlarges it, which would blur a portrait photo in a wide frame.
   */
  isThumbnail?: boolean;
  /** Replaces the placeholder that a missing or unreadable file shows. */
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function MediaImage({
  mediaPath,
  label,
  contentFit = 'cover',
  isThumbnail,
  fallback,
  style,
  onLoad,
}: MediaImageProps): ReactNode {
  const styles = useStyles();
  const { fileSystem } = useRuntime();
  // A list recycles this component, so the failure is stored with its path.
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const isCropped = contentFit === 'cover';
  return (
    <View style={[styles.frame, isCropped && styles.background, style]}>
      {failedPath === mediaPath ? (
        (fallback ?? (
          <View style={styles.placeholder}>
            <Icon name="photo" size={26} color="textMuted" />
          </View>
        ))
      ) : (
        <Image
          source={{ uri: getLoadableMediaUri(fileSystem, mediaPath) }}
          accessible={label !== undefined}
          accessibilityLabel={label ?? ''}
          // A disk cache would keep a copy of a deleted photo.
          cachePolicy="memory"
          contentFit={contentFit}
          contentPosition={isCropped ? CROP_POSITION : 'center'}
          // An uncropped photo can be zoomed, which needs its full resolution.
          allowDownscaling={isCropped}
          enforceEarlyResizing={isThumbnail}
          recyclingKey={mediaPath}
          style={StyleSheet.absoluteFill}
          onLoad={onLoad}
          onError={() => setFailedPath(mediaPath)}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  background: { backgroundColor: colors.surfaceMuted },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
