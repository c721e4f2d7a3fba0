import type { Program, ProgramPrompt } from '@/domain/program';

interface ProgramDefinition extends Omit<Program, 'lengthDays' | 'premium' | 'prompts'> {
  /** A day's index forms the prompt id that entries store, so released days are never reordered. */
  days: readonly Pick<ProgramPrompt, 'title' | 'theme' | 'text' | 'guidance'>[];
}

export function defineProgram({ days, ...fields }: ProgramDefinition): Program {
  return {
    ...fields,
    lengthDays: days.length,
    premium: true,
    prompts: days.map((day, index) => ({
      ...day,
      id: `${fields.id}-${index + 1}`,
      assumptions: [],
      programId: fields.id,
      programDay: index + 1,
    })),
  };
}
