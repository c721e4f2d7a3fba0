import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PhotoItem } from '@/domain/memory-item';
import { MediaImage } from '@/features/memorial/photos/media-image';
import { EmptyState } from '@/shared/components/empty-state';
import { TRANSITION_DURATION_MS } from '@/shared/theme/metrics';

import { clampZoom, scaleZoom } from './viewer-geometry';

export const VIEWER_TIMING = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };

const IDENTITY_ZOOM = { scale: 1, x: 0, y: 0 };
const DOUBLE_TAP_ZOOM = 2.5;

interface ZoomablePhotoProps {
  photo: PhotoItem;
  isCurrent: boolean;
  /** Setting it to false resets the zoom. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Zooms with a pinch or a double tap, and pans while zoomed. */
export function ZoomablePhoto({
  photo,
  isCurrent,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps): ReactNode {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const viewport = { width: size.width, height: size.height, aspectRatio };
  const zoom = useSharedValue({ ...IDENTITY_ZOOM });

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming({ ...IDENTITY_ZOOM }, VIEWER_TIMING));
  }, [zoom, isZoomed]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport)),
    )
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, viewport));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }, isRecognized) => {
      if (!isRecognized) return;
      if (!isZoomed) {
        const targetZoom = scaleZoom(IDENTITY_ZOOM, DOUBLE_TAP_ZOOM, { x, y }, viewport);
        zoom.set(withTiming({ ...targetZoom }, VIEWER_TIMING));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        aria-hidden={!isCurrent}
        style={styles.viewport}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <MediaImage
            mediaPath={photo.filePath}
            label={photo.caption || 'Photo'}
            contentFit="contain"
            fallback={
              <EmptyState
                icon="photo"
                title="This photo won’t open"
                message="Its file may be missing from this phone. A backup made earlier may still have it."
              />
            }
            style={StyleSheet.absoluteFill}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
