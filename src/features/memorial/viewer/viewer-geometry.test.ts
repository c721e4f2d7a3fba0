import { clampZoom, getSwipeTargetIndex, scaleZoom } from './viewer-geometry';

const VIEWPORT = { width: 400, height: 600, aspectRatio: 1 };
const IDENTITY_ZOOM = { scale: 1, x: 0, y: 0 };

describe('getSwipeTargetIndex', () => {
  it.each([
    ['a long drag to the left', 1, -200, 0, 2],
    ['a short flick to the right', 1, 30, 900, 0],
    ['a short drag', 1, -60, 0, 1],
    ['a drag past the last photo', 2, -300, 0, 2],
  ])('resolves %s', (_description, index, translationX, velocityX, expectedIndex) => {
    expect(getSwipeTargetIndex({ index, pageCount: 3, width: 400, translationX, velocityX })).toBe(
      expectedIndex,
    );
  });
});

describe('scaleZoom', () => {
  it('keeps the point under the fingers still', () => {
    expect(scaleZoom(IDENTITY_ZOOM, 2, { x: 300, y: 250 }, VIEWPORT)).toEqual({
      scale: 2,
      x: -100,
      y: 50,
    });
  });

  it.each([
    [0.5, 1],
    [9, 5],
  ])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
    expect(scaleZoom(IDENTITY_ZOOM, factor, { x: 200, y: 300 }, VIEWPORT).scale).toBe(
      expectedScale,
    );
  });
});

describe('clampZoom', () => {
  it("stops a pan at the photo's edges", () => {
    expect(clampZoom({ scale: 2, x: 900, y: -900 }, VIEWPORT)).toEqual({
      scale: 2,
      x: 200,
      y: -100,
    });
  });
});
