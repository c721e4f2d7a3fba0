import type { Program, ProgramPrompt } from '@/domain/program';

import { ANIMAL_COMPANION_PROGRAM } from './animal-companion-program';
import { BARELY_BEGUN_PROGRAM } from './barely-begun-program';
import { COMPLICATED_RELATIONSHIP_PROGRAM } from './complicated-relationship-program';
import { FIRST_DAYS_PROGRAM } from './first-days-program';
import { HARD_DATE_PROGRAM } from './hard-date-program';
import { LEFT_UNSAID_PROGRAM } from './left-unsaid-program';
import { LIVING_DIFFERENTLY_PROGRAM } from './living-differently-program';
import { THEIR_STORY_PROGRAM } from './their-story-program';

/** In display order. */
export const PROGRAMS: readonly Program[] = [
  FIRST_DAYS_PROGRAM,
  THEIR_STORY_PROGRAM,
  LEFT_UNSAID_PROGRAM,
  COMPLICATED_RELATIONSHIP_PROGRAM,
  HARD_DATE_PROGRAM,
  LIVING_DIFFERENTLY_PROGRAM,
  BARELY_BEGUN_PROGRAM,
  ANIMAL_COMPANION_PROGRAM,
];

export const PROGRAM_PROMPTS: readonly ProgramPrompt[] = PROGRAMS.flatMap(({ prompts }) => prompts);

export function findProgram(id: string | null | undefined): Program | undefined {
  return PROGRAMS.find((program) => program.id === id);
}

export function findProgramPrompt(id: string | null | undefined): ProgramPrompt | undefined {
  return PROGRAM_PROMPTS.find((prompt) => prompt.id === id);
}
