import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentDate } from '@/application/date/use-current-date';
import { usePromptSelectionState } from '@/application/prompts/use-prompt-selection-state';
import { selectPromptForDate } from '@/domain/daily-prompt';
import { HeroCard } from '@/shared/components/hero-card';
import { Text } from '@/shared/components/text';
import { RADIUS, SPACING } from '@/shared/theme/metrics';

export function WidgetPreview(): ReactNode {
  const currentDate = useCurrentDate();
  const state = usePromptSelectionState();
  const text = state ? selectPromptForDate(state, currentDate).text : '';
  return (
    <HeroCard accessible role="img" aria-label={`Widget preview: ${text}`} style={styles.card}>
      <Text variant="eyebrow" color="onHeroMuted">
        Rosemary
      </Text>
      <Text variant="heading" color="onHero">
        {text}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 120,
    gap: SPACING.sm,
    borderTopLeftRadius: RADIUS.hero,
    borderBottomRightRadius: RADIUS.hero,
  },
});
