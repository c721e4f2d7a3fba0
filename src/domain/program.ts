import { isFeatureLocked, type PlanAccess } from './plan-access';
import type { Prompt } from './prompt';

/** Progress rows and prompt ids store these, so they never change. */
export const PROGRAM_IDS = [
  'first-days',
  'their-story',
  'left-unsaid',
  'complicated-relationship',
  'hard-date',
  'living-differently',
  'barely-begun',
  'animal-companion',
] as const;
export type ProgramId = (typeof PROGRAM_IDS)[number];

export interface ProgramPrompt extends Prompt {
  programId: ProgramId;
  /** Starts at 1. */
  programDay: number;
  title: string;
  /** Shown under the prompt in the editor, and never in the widget. */
  guidance: string;
}

export interface Program {
  id: ProgramId;
  title: string;
  description: string;
  /** Who the program suits. */
  audience: string;
  /** When to postpone the program. */
  caution: string;
  lengthDays: number;
  premium: boolean;
  /** One per day, in order. */
  prompts: readonly ProgramPrompt[];
}

export function isProgramLocked(access: PlanAccess, program: Program): boolean {
  return program.premium && isFeatureLocked(access, 'programs');
}

export function findDayPrompt(program: Program, day: number): ProgramPrompt | undefined {
  return program.prompts[day - 1];
}
