/** A swipe is projected this far ahead at its release velocity. */
const PROJECTION_SEC = 0.2;
/** The fraction of a page that a projected swipe must cover to turn it. */
const PAGE_TURN_FRACTION = 0.35;

interface Swipe {
  index: number;
  pageCount: number;
  width: number;
  translationX: number;
  velocityX: number;
}

export function getSwipeTargetIndex({
  index,
  pageCount,
  width,
  translationX,
  velocityX,
}: Swipe): number {
  'worklet';
  const projectedX = translationX + velocityX * PROJECTION_SEC;
  if (Math.abs(projectedX) < width * PAGE_TURN_FRACTION) return index;
  return Math.min(Math.max(index - Math.sign(projectedX), 0), pageCount - 1);
}

export const MAX_ZOOM = 5;

/** `x` and `y` translate the photo's center from the viewport's center. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export interface Viewport {
  width: number;
  height: number;
  /** The photo's width divided by its height. */
  aspectRatio: number;
}

/** Limits the translation, so that no edge of the photo is dragged into the viewport. */
export function clampZoom({ scale, x, y }: Zoom, { width, height, aspectRatio }: Viewport): Zoom {
  'worklet';
  const scaledWidth = Math.min(width, height * aspectRatio) * scale;
  const maxX = Math.max(0, (scaledWidth - width) / 2);
  const maxY = Math.max(0, (scaledWidth / aspectRatio - height) / 2);
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}

/** Multiplies the scale by `factor`, keeping still the point of the viewport at `focus`. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focus: { x: number; y: number },
  viewport: Viewport,
): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_ZOOM);
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  const ratio = scale / zoom.scale;
  return clampZoom(
    { scale, x: focusX + (zoom.x - focusX) * ratio, y: focusY + (zoom.y - focusY) * ratio },
    viewport,
  );
}
