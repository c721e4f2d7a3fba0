import { SPRIG_BLOSSOMS, SPRIG_HEIGHT, SPRIG_PATHS, SPRIG_WIDTH } from './sprig-paths';

const WATERMARK_OPACITY = 0.11;

/** The colors are inserted unescaped, so they must be constants. */
interface SprigSvgOptions {
  leafColor: string;
  /** Without it, the sprig has no blossoms. */
  blossomColor?: string;
  blossomRadius?: number;
  stemWidth?: number;
  opacity?: number;
}

/** Returns the sprig as SVG markup, for output that react-native-svg does not render. */
export function createSprigSvg({
  leafColor,
  blossomColor,
  blossomRadius = 3,
  stemWidth = 2.2,
  opacity = 1,
}: SprigSvgOptions): string {
  const blossoms = (blossomColor ? SPRIG_BLOSSOMS : []).map(
    ({ x, y }) => `<circle cx="${x}" cy="${y}" r="${blossomRadius}" fill="${blossomColor}"/>`,
  );
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${SPRIG_WIDTH}" height="${SPRIG_HEIGHT}"`,
    `viewBox="0 0 ${SPRIG_WIDTH} ${SPRIG_HEIGHT}" class="sprig" aria-hidden="true">`,
    `<g fill="${leafColor}" opacity="${opacity}">`,
    `<path d="${SPRIG_PATHS.backLeaves}" opacity="0.7"/>`,
    `<path d="${SPRIG_PATHS.frontLeaves}"/>`,
    `<path d="${SPRIG_PATHS.stem}" fill="none"`,
    `stroke="${leafColor}" stroke-width="${stemWidth}" stroke-linecap="round"/>`,
    ...blossoms,
    '</g></svg>\n',
  ].join('\n');
}

export function createWatermarkSvg(leafColor: string): string {
  return createSprigSvg({ leafColor, opacity: WATERMARK_OPACITY });
}
