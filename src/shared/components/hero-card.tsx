import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Sprig } from '@/shared/illustrations/sprig';
import { HERO_CORNERS, SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

/** At most one per screen. Its content uses the `onHero` colors and the `hero` tones. */
export function HeroCard({ children, style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      <View style={styles.watermark}>
        <Sprig height={216} color="onHero" />
      </View>
      <View style={styles.tab} />
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    ...HERO_CORNERS,
    gap: SPACING.md,
    padding: SPACING.gutter,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.heroBorder,
    backgroundColor: colors.hero,
  },
  watermark: {
    position: 'absolute',
    right: -24,
    bottom: -12,
    opacity: 0.11,
    pointerEvents: 'none',
    transform: [{ rotate: '8deg' }],
  },
  tab: {
    position: 'absolute',
    top: 0,
    right: SPACING.xl,
    width: 60,
    height: 4,
    backgroundColor: colors.highlight,
  },
}));
