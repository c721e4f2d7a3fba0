import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TodayPrompt } from '@/application/prompts/use-today-prompt';
import { PROMPT_THEME_LABELS } from '@/content/labels';
import { openEditor } from '@/features/editor/open-editor';
import { openProgram } from '@/features/programs/open-program';
import { openPromptFilter } from '@/features/prompt-filter/open-prompt-filter';
import { PromptMenuButton } from '@/features/prompt-filter/prompt-menu-button';
import { Button } from '@/shared/components/button';
import { HeroCard } from '@/shared/components/hero-card';
import { Text } from '@/shared/components/text';
import { WrappingRow } from '@/shared/components/wrapping-row';
import { SPACING } from '@/shared/theme/metrics';

export function PromptCard({
  prompt,
  currentProgram,
  isAnswered,
  hasNextPrompt,
  pinNextPrompt,
  hidePrompt,
}: TodayPrompt): ReactNode {
  return (
    <HeroCard>
      <View style={styles.header}>
        <Text variant="eyebrow" color="onHeroMuted" style={styles.eyebrow}>
          {currentProgram
            ? `Day ${prompt.programDay} of ${currentProgram.program.lengthDays}`
            : PROMPT_THEME_LABELS[prompt.theme]}
          {isAnswered && ' · Written'}
        </Text>
        {!currentProgram && <PromptMenuButton prompt={prompt} onHide={hidePrompt} />}
      </View>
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
        {currentProgram ? (
          <Button
            label="See program"
            tone="heroOutline"
            onPress={() => openProgram(currentProgram.program.id)}
          />
        ) : (
          <Button
            label={hasNextPrompt ? 'Another prompt' : 'More prompts'}
            tone="heroOutline"
            onPress={hasNextPrompt ? pinNextPrompt : openPromptFilter}
          />
        )}
      </WrappingRow>
      {currentProgram?.progress.status === 'finished' && (
        <Text variant="caption" color="onHeroMuted">
          That was the last day. The daily prompt returns tomorrow.
        </Text>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
  eyebrow: { flex: 1 },
  prompt: { marginBottom: SPACING.xs },
});
