import { z } from 'zod';

import {
  type Prompt,
  PROMPT_TAGS,
  PROMPT_THEMES,
  type PromptTag,
  type PromptTheme,
} from './prompt';

export const promptFilterSchema = z.object({
  hiddenPromptIds: z.array(z.string()).default([]),
  excludedPromptTags: z.array(z.enum(PROMPT_TAGS)).default([]),
});

export type PromptFilter = z.infer<typeof promptFilterSchema>;

/** These themes are about the writer rather than the deceased. */
const GENERAL_THEMES: readonly PromptTheme[] = ['emotions', 'healing'];

/** Selected when every prompt that passes the tag filter is hidden. It cannot be hidden. */
export const FALLBACK_PROMPT: Prompt = {
  id: 'fallback',
  text: 'What is on your mind today?',
  theme: 'emotions',
  assumptions: [],
  programId: null,
  programDay: null,
};

export function areAllThemesExcluded(excludedTags: readonly PromptTag[]): boolean {
  return PROMPT_THEMES.every((theme) => excludedTags.includes(theme));
}

/** Excluding every theme selects `GENERAL_THEMES`. An excluded assumption always applies. */
export function filterPromptsByTags(
  prompts: readonly Prompt[],
  excludedTags: readonly PromptTag[],
): Prompt[] {
  const isAllowed = (tag: PromptTag): boolean => !excludedTags.includes(tag);
  const themes = areAllThemesExcluded(excludedTags)
    ? GENERAL_THEMES
    : PROMPT_THEMES.filter(isAllowed);
  return prompts.filter(
    ({ theme, assumptions }) => themes.includes(theme) && assumptions.every(isAllowed),
  );
}

/** Keeps the order of `prompts`. The result is never empty. */
export function omitHiddenPrompts(
  prompts: readonly Prompt[],
  hiddenPromptIds: readonly string[],
): Prompt[] {
  const hiddenIds = new Set(hiddenPromptIds);
  const visiblePrompts = prompts.filter(({ id }) => !hiddenIds.has(id));
  return visiblePrompts.length > 0 ? visiblePrompts : [FALLBACK_PROMPT];
}

export function applyPromptFilter(prompts: readonly Prompt[], filter: PromptFilter): Prompt[] {
  return omitHiddenPrompts(
    filterPromptsByTags(prompts, filter.excludedPromptTags),
    filter.hiddenPromptIds,
  );
}
