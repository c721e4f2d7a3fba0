import { z } from 'zod';

import { type CalendarDate, calendarDateSchema } from './calendar-date';
import { findDayPrompt, type Program, type ProgramPrompt } from './program';

export const programProgressSchema = z.object({
  programId: z.string(),
  startedOn: calendarDateSchema,
  /** The next day to answer. It stays at the last day once the program is finished. */
  currentDay: z.int().positive(),
  completedDays: z.array(z.int().positive()),
  status: z.enum(['active', 'paused', 'finished']),
  /** Limits progress to one program day per calendar day. */
  lastAnsweredOn: calendarDateSchema.nullable(),
});

export type ProgramProgress = z.infer<typeof programProgressSchema>;

export interface StartedProgram {
  program: Program;
  progress: ProgramProgress;
}

export function createInitialProgress(programId: string, date: CalendarDate): ProgramProgress {
  return {
    programId,
    startedOn: date,
    currentDay: 1,
    completedDays: [],
    status: 'active',
    lastAnsweredOn: null,
  };
}

/** Returns the prompt whose answer would advance the program on `date`, if there is one. */
export function findPendingPrompt(
  { program, progress }: StartedProgram,
  date: CalendarDate,
): ProgramPrompt | undefined {
  if (progress.status === 'finished' || progress.lastAnsweredOn === date) return undefined;
  return findDayPrompt(program, progress.currentDay);
}

export function completeCurrentDay(
  { program, progress }: StartedProgram,
  date: CalendarDate,
): ProgramProgress {
  const { currentDay, completedDays, status } = progress;
  const isLastDay = currentDay === program.lengthDays;
  return {
    ...progress,
    currentDay: isLastDay ? currentDay : currentDay + 1,
    completedDays: [...completedDays, currentDay],
    status: isLastDay ? 'finished' : status,
    lastAnsweredOn: date,
  };
}

/**
 * Returns the program that replaces the daily prompt on `date`: the active one, or else one that
 * was finished on `date`.
 */
export function findCurrentProgram(
  startedPrograms: readonly StartedProgram[],
  date: CalendarDate,
): StartedProgram | undefined {
  return (
    startedPrograms.find(({ progress }) => progress.status === 'active') ??
    startedPrograms.find(
      ({ progress }) => progress.status === 'finished' && progress.lastAnsweredOn === date,
    )
  );
}

/** Returns the day shown on `date`. An answered day stays until the end of its date. */
export function getDisplayedDay(progress: ProgramProgress, date: CalendarDate): number {
  const { completedDays, currentDay, lastAnsweredOn } = progress;
  return lastAnsweredOn === date ? Math.max(...completedDays) : currentDay;
}

export function selectProgramPrompt(
  startedPrograms: readonly StartedProgram[],
  date: CalendarDate,
): ProgramPrompt | undefined {
  const currentProgram = findCurrentProgram(startedPrograms, date);
  if (!currentProgram) return undefined;
  const { program, progress } = currentProgram;
  return findDayPrompt(program, getDisplayedDay(progress, date));
}
