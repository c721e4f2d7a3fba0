import type { Prompt, PromptTheme } from '@/domain/prompt';

import { CELEBRATE_PROMPTS } from './prompts/celebrate-prompts';
import { EMOTIONS_PROMPTS } from './prompts/emotions-prompts';
import { HEALING_PROMPTS } from './prompts/healing-prompts';
import { LOSS_PROMPTS } from './prompts/loss-prompts';
import type { PromptDefinition } from './prompts/prompt-definition';

interface ThemeGroup {
  theme: PromptTheme;
  definitions: readonly PromptDefinition[];
}

/** Takes one prompt from each of `groups` in round-robin order until all are exhausted. */
function interleaveThemes(groups: readonly ThemeGroup[]): Prompt[] {
  const roundCount = Math.max(...groups.map(({ definitions }) => definitions.length));
  const prompts: Prompt[] = [];
  for (let index = 0; index < roundCount; index += 1) {
    for (const { theme, definitions } of groups) {
      const definition = definitions[index];
      if (definition) prompts.push({ ...definition, theme, programId: null, programDay: null });
    }
  }
  return prompts;
}

/**
 * The daily rotation, in which adjacent prompts differ in theme. `emotions` has one extra prompt,
 * which ends the list, so that group must be neither first nor last.
 */
export const DAILY_PROMPTS: readonly Prompt[] = interleaveThemes([
  { theme: 'celebrate', definitions: CELEBRATE_PROMPTS },
  { theme: 'emotions', definitions: EMOTIONS_PROMPTS },
  { theme: 'loss', definitions: LOSS_PROMPTS },
  { theme: 'healing', definitions: HEALING_PROMPTS },
]);
