import type { ColorName } from './colors';

interface ToneColors {
  background: ColorName;
  border: ColorName;
  foreground: ColorName;
}

/** The color combinations of buttons, badges and notices. */
export const TONE_COLORS = {
  primary: { background: 'accent', border: 'accent', foreground: 'onAccent' },
  accent: { background: 'accentSurface', border: 'accentBorder', foreground: 'accent' },
  neutral: { background: 'surface', border: 'border', foreground: 'textPrimary' },
  plain: { background: 'transparent', border: 'transparent', foreground: 'accent' },
  muted: { background: 'transparent', border: 'transparent', foreground: 'textSecondary' },
  highlight: {
    background: 'highlightSurface',
    border: 'highlightSurface',
    foreground: 'highlightText',
  },
  danger: { background: 'dangerSurface', border: 'dangerSurface', foreground: 'danger' },
  heroPrimary: { background: 'heroButton', border: 'heroButton', foreground: 'onHeroButton' },
  heroOutline: { background: 'transparent', border: 'onHeroBorder', foreground: 'onHero' },
  heroPlain: { background: 'transparent', border: 'transparent', foreground: 'onHeroMuted' },
} satisfies Record<string, ToneColors>;

export type Tone = keyof typeof TONE_COLORS;
