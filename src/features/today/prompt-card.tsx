import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TodayPrompt } from '@/application/prompts/use-today-prompt';
import { PROMPT_THEME_LABELS } from '@/content/labels';
import { openEditor } from '@/features/editor/open-editor';
import { Button } from '@/shared/components/button';
import { HeroCard } from '@/shared/components/hero-card';
import { Text } from '@/shared/components/text';
import { WrappingRow } from '@/shared/components/wrapping-row';
import { SPACING } from '@/shared/theme/metrics';

export function PromptCard({ prompt, isAnswered, pinNextPrompt }: TodayPrompt): ReactNode {
  return (
    <HeroCard>
      <Text variant="eyebrow" color="onHeroMuted">
        {PROMPT_THEME_LABELS[prompt.theme]}
        {isAnswered && ' · Written'}
      </Text>
      <Text aria-live="polite" variant="title" color="onHero" style={styles.prompt}>
        {prompt.text}
      </Text>
      <WrappingRow>
        <Button
          label="Write"
          icon="edit"
          tone="heroPrimary"
          onPress={() => openEditor({ promptId: prompt.id })}
        />
        <Button label="Another prompt" tone="heroOutline" onPress={pinNextPrompt} />
      </WrappingRow>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ prompt: { marginBottom: SPACING.xs } });
