import { COLORS, MONOGRAM_COLORS } from './colors';
import { TONE_COLORS } from './tones';

const PAGE_TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'textMuted',
  'accent',
  'highlightText',
  'danger',
];
const PAGE_BACKGROUNDS = ['background', 'surface', 'surfaceMuted', 'accentSurface'];

const TEXT_PAIRS = [
  ...PAGE_TEXT_COLORS.flatMap((color) => PAGE_BACKGROUNDS.map((background) => [color, background])),
  ...Object.values(TONE_COLORS)
    .filter(({ background }) => background !== 'transparent')
    .map(({ foreground, background }) => [foreground, background]),
  ['onHero', 'hero'],
  ['onHeroMuted', 'hero'],
  ['onHero', 'toast'],
  ['textPrimary', 'searchMatch'],
];

/** The relative luminance of a `#RRGGBB` color, as WCAG 2 defines it. */
function computeLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...colors) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('the %s theme', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5', (color, background) => {
    expect(computeContrastRatio(colors[color], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

it.each(MONOGRAM_COLORS.backgrounds)(
  'gives a monogram on %s a contrast of at least 4.5',
  (color) => {
    expect(computeContrastRatio(MONOGRAM_COLORS.foreground, color)).toBeGreaterThanOrEqual(4.5);
  },
);
