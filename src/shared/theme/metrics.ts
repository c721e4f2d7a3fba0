export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 28, xxl: 40 } as const;

export const RADIUS = { small: 4, control: 12, card: 14, hero: 26, pill: 999 } as const;

export const HERO_CORNERS = {
  borderTopLeftRadius: RADIUS.small,
  borderTopRightRadius: RADIUS.hero,
  borderBottomRightRadius: RADIUS.small,
  borderBottomLeftRadius: RADIUS.hero,
} as const;

export const MIN_TOUCH_SIZE = 44;
export const TRANSITION_DURATION_MS = 220;
export const OVERLAY_SHADOW = '0 8px 28px rgba(0, 0, 0, 0.18)';
