import { SPRIG_HEIGHT, SPRIG_PATHS, SPRIG_WIDTH } from '@/shared/illustrations/sprig-paths';

/** Returns the sprig watermark as SVG markup, because a widget cannot use react-native-svg. */
export function createSprigSvg(color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SPRIG_WIDTH} ${SPRIG_HEIGHT}">
  <g fill="${color}" opacity="0.11">
    <path d="${SPRIG_PATHS.backLeaves}" opacity="0.7"/>
    <path d="${SPRIG_PATHS.frontLeaves}"/>
    <path d="${SPRIG_PATHS.stem}" fill="none" stroke="${color}" stroke-width="2.2"/>
  </g>
</svg>
`;
}
