import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { ONBOARDING_PAGES, type OnboardingPageName } from './onboarding-pages';

export function PageIndicator({ pageName }: { pageName: OnboardingPageName }): ReactNode {
  const styles = useStyles();
  const label = `Page ${ONBOARDING_PAGES.indexOf(pageName) + 1} of ${ONBOARDING_PAGES.length}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.dots}>
      {ONBOARDING_PAGES.map((name) => (
        <View key={name} style={[styles.dot, name === pageName && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  dots: { flexDirection: 'row', alignSelf: 'center', gap: 6, marginBottom: SPACING.sm },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.accentBorder },
  currentDot: { width: 18, backgroundColor: colors.accent },
}));
