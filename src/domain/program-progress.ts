import { z } from 'zod';

import { calendarDateSchema } from './calendar-date';

export const programProgressSchema = z.object({
  programId: z.string(),
  startedOn: calendarDateSchema,
  currentDay: z.int().positive(),
  completedDays: z.array(z.int().positive()),
  status: z.enum(['active', 'paused', 'finished']),
  /** Limits progress to one program day per calendar day. */
  lastAnsweredOn: calendarDateSchema.nullable(),
});

export type ProgramProgress = z.infer<typeof programProgressSchema>;
