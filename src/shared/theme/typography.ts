import { DMMono_400Regular } from '@expo-google-fonts/dm-mono/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Newsreader_400Regular } from '@expo-google-fonts/newsreader/400Regular';
import { Newsreader_400Regular_Italic } from '@expo-google-fonts/newsreader/400Regular_Italic';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  DMMono_400Regular,
  Inter_400Regular,
  Inter_600SemiBold,
  Newsreader_400Regular,
  Newsreader_400Regular_Italic,
  Newsreader_500Medium,
};

export const TYPOGRAPHY = {
  display: { fontFamily: 'Newsreader_400Regular', fontSize: 34, lineHeight: 40 },
  title: { fontFamily: 'Newsreader_400Regular', fontSize: 26, lineHeight: 33 },
  heading: { fontFamily: 'Newsreader_500Medium', fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: 'Newsreader_500Medium', fontSize: 18, lineHeight: 24 },
  prose: { fontFamily: 'Newsreader_400Regular', fontSize: 19, lineHeight: 29 },
  excerpt: { fontFamily: 'Newsreader_400Regular', fontSize: 17, lineHeight: 24 },
  quote: { fontFamily: 'Newsreader_400Regular_Italic', fontSize: 19, lineHeight: 27 },
  input: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  label: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 16 },
  labelStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  mono: {
    fontFamily: 'DMMono_400Regular',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  eyebrow: {
    fontFamily: 'DMMono_400Regular',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle & { fontFamily: keyof typeof FONT_ASSETS }>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Caps the large variants, so that a long word fits a 320-point screen. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  title: 1.4,
  heading: 1.6,
  subheading: 1.7,
  excerpt: 1.7,
  eyebrow: 1.5,
  mono: 1.5,
};
