interface Point {
  x: number;
  y: number;
}

export const SPRIG_WIDTH = 120;
export const SPRIG_HEIGHT = 200;

// The stem is a quadratic Bézier curve.
const STEM_START: Point = { x: 38, y: 196 };
const STEM_CONTROL: Point = { x: 78, y: 112 };
const STEM_END: Point = { x: 77, y: 28 };

const LEAF_PAIR_COUNT = 7;

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Returns a leaf that starts at `stemFraction` and deviates from the stem by `angle` radians. */
function createLeafPath(stemFraction: number, angle: number, length: number): string {
  const tangentStart = interpolatePoint(STEM_START, STEM_CONTROL, stemFraction);
  const tangentEnd = interpolatePoint(STEM_CONTROL, STEM_END, stemFraction);
  const base = interpolatePoint(tangentStart, tangentEnd, stemFraction);
  const direction =
    Math.atan2(tangentEnd.y - tangentStart.y, tangentEnd.x - tangentStart.x) + angle;
  const formatLeafPoint = (lengthFraction: number, offset: number): string =>
    formatPoint({
      x: base.x + Math.cos(direction) * length * lengthFraction - Math.sin(direction) * offset,
      y: base.y + Math.sin(direction) * length * lengthFraction + Math.cos(direction) * offset,
    });
  return [
    `M${formatLeafPoint(0, 0)}`,
    `C${formatLeafPoint(0.3, 5)} ${formatLeafPoint(0.75, 6)} ${formatLeafPoint(1, 0)}`,
    `C${formatLeafPoint(0.75, -6)} ${formatLeafPoint(0.3, -5)} ${formatLeafPoint(0, 0)}Z`,
  ].join('');
}

/** Returns one leaf of each pair, alternating sides from `firstSide` (-1 is left, 1 is right). */
function createAlternatingLeaves(firstSide: -1 | 1): string {
  return Array.from({ length: LEAF_PAIR_COUNT }, (_, index) => {
    const side = index % 2 === 0 ? firstSide : -firstSide;
    return createLeafPath(
      0.17 + index * 0.128 + side * 0.008,
      side * (0.84 - index * 0.045),
      47 - index * 3.3,
    );
  }).join('');
}

/** SVG path data in a box of `SPRIG_WIDTH` by `SPRIG_HEIGHT`. */
export const SPRIG_PATHS = {
  stem: `M${formatPoint(STEM_START)}Q${formatPoint(STEM_CONTROL)} ${formatPoint(STEM_END)}`,
  frontLeaves: createAlternatingLeaves(-1) + createLeafPath(0.99, 0, 26),
  backLeaves: createAlternatingLeaves(1),
};

export const SPRIG_BLOSSOMS: readonly Point[] = [
  { x: 42, y: 60 },
  { x: 108, y: 100 },
  { x: 24, y: 113 },
];
