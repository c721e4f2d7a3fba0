import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PhotoItem } from '@/domain/memory-item';

import { getSwipeTargetIndex } from './viewer-geometry';
import { VIEWER_TIMING, ZoomablePhoto } from './zoomable-photo';

const PAGE_GAP = 16;
const SWIPE_ACTIVATION_DISTANCE = 12;

type PagerPageProps = PropsWithChildren<{ pageIndex: number; position: SharedValue<number> }>;

function PagerPage({ pageIndex, position, children }: PagerPageProps): ReactNode {
  const { width } = useWindowDimensions();
  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - position.get()) * (width + PAGE_GAP) }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, pageStyle]}>{children}</Animated.View>;
}

interface PhotoPagerProps {
  photos: readonly PhotoItem[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Mounts only the photo at `index` and its two neighbors. */
export function PhotoPager({ photos, index, onIndexChange }: PhotoPagerProps): ReactNode {
  const { width } = useWindowDimensions();
  const [zoomedPhotoId, setZoomedPhotoId] = useState<string | null>(null);
  /** The scroll position in pages. */
  const position = useSharedValue(index);
  const pageCount = photos.length;
  // Leaving a photo resets its zoom.
  if (zoomedPhotoId !== null && zoomedPhotoId !== photos[index]?.id) setZoomedPhotoId(null);

  useEffect(() => position.set(withTiming(index, VIEWER_TIMING)), [position, index]);

  const swipe = Gesture.Pan()
    .enabled(zoomedPhotoId === null)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => position.set(index - translationX / width))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const targetIndex = isCompleted
        ? getSwipeTargetIndex({ index, pageCount, width, translationX, velocityX })
        : index;
      position.set(withTiming(targetIndex, VIEWER_TIMING));
      scheduleOnRN(onIndexChange, targetIndex);
    });

  const firstIndex = Math.max(0, index - 1);
  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.viewport}>
        {photos.slice(firstIndex, index + 2).map((photo, offset) => (
          <PagerPage key={photo.id} pageIndex={firstIndex + offset} position={position}>
            <ZoomablePhoto
              photo={photo}
              isCurrent={firstIndex + offset === index}
              isZoomed={zoomedPhotoId === photo.id}
              onZoomChange={(isZoomed) => setZoomedPhotoId(isZoomed ? photo.id : null)}
            />
          </PagerPage>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
