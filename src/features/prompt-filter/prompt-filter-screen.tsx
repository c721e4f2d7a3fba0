import type { ReactNode } from 'react';

import { useSettings } from '@/application/settings/settings';
import { DAILY_PROMPTS } from '@/content/daily-prompts';
import { PROMPT_ASSUMPTIONS, PROMPT_THEMES } from '@/domain/prompt';
import { applyPromptFilter, areAllThemesExcluded } from '@/domain/prompt-filter';
import { formatCount } from '@/domain/text';
import { Notice } from '@/shared/components/notice';
import { RowGroup } from '@/shared/components/row-group';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { Section } from '@/shared/components/section';
import { Text } from '@/shared/components/text';

import { HiddenPromptList } from './hidden-prompt-list';
import { PromptTagSwitch } from './prompt-tag-switch';

export function PromptFilterScreen(): ReactNode {
  const settings = useSettings();
  const promptCount = applyPromptFilter(DAILY_PROMPTS, settings).length;
  return (
    <Screen header={<ScreenHeader title="Prompts that fit" />}>
      <Text color="textSecondary">
        Switch off what doesn’t fit your loss. Today draws from{' '}
        <Text variant="bodyStrong">{formatCount(promptCount, 'prompt')}</Text>.
      </Text>
      <Section title="Prompts may assume">
        <RowGroup>
          {PROMPT_ASSUMPTIONS.map((tag) => (
            <PromptTagSwitch key={tag} tag={tag} />
          ))}
        </RowGroup>
      </Section>
      <Section title="Themes">
        <RowGroup>
          {PROMPT_THEMES.map((tag) => (
            <PromptTagSwitch key={tag} tag={tag} />
          ))}
        </RowGroup>
        {areAllThemesExcluded(settings.excludedPromptTags) && (
          <Notice
            tone="accent"
            title="You’ll still have a prompt"
            message="With every theme off, Today uses the most general ones, about your own days and feelings."
          />
        )}
      </Section>
      <HiddenPromptList />
    </Screen>
  );
}
