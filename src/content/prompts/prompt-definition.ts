import type { Prompt } from '@/domain/prompt';

/** The fields that differ between the daily prompts of one theme. */
export type PromptDefinition = Pick<Prompt, 'id' | 'text' | 'assumptions'>;
