export const PROMPT_THEMES = ['loss', 'celebrate', 'emotions', 'healing'] as const;
export type PromptTheme = (typeof PROMPT_THEMES)[number];

/** What a prompt can presuppose about the loss. */
export const PROMPT_ASSUMPTIONS = ['closeRelationship', 'sharedYears', 'person'] as const;
export type PromptAssumption = (typeof PROMPT_ASSUMPTIONS)[number];

export const PROMPT_TAGS = [...PROMPT_THEMES, ...PROMPT_ASSUMPTIONS] as const;
export type PromptTag = (typeof PROMPT_TAGS)[number];

export interface Prompt {
  /** Saved entries store this id, so it never changes or moves to another text. */
  id: string;
  text: string;
  theme: PromptTheme;
  assumptions: readonly PromptAssumption[];
  programId: string | null;
  programDay: number | null;
}
