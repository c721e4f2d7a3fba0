import type { Prompt } from '@/domain/prompt';

import { DAILY_PROMPTS } from './daily-prompts';
import { findProgramPrompt } from './programs/programs';

export function findPrompt(id: string | null | undefined): Prompt | undefined {
  return DAILY_PROMPTS.find((prompt) => prompt.id === id) ?? findProgramPrompt(id);
}
