import type { Prompt } from '@/domain/prompt';
import { FALLBACK_PROMPT } from '@/domain/prompt-filter';

import { ANNIVERSARY_PROMPTS } from './anniversary-prompts';
import { DAILY_PROMPTS } from './daily-prompts';
import { findProgramPrompt } from './programs/programs';

const NON_PROGRAM_PROMPTS = [...DAILY_PROMPTS, ...ANNIVERSARY_PROMPTS, FALLBACK_PROMPT];

export function findPrompt(id: string | null | undefined): Prompt | undefined {
  return NON_PROGRAM_PROMPTS.find((prompt) => prompt.id === id) ?? findProgramPrompt(id);
}
