import { z } from 'zod';

import { calendarDateSchema } from './calendar-date';
import { timestampSchema } from './local-time';
import { createTextSchema, isBlank } from './text';

export const MAX_TITLE_LENGTH = 120;
export const MAX_BODY_LENGTH = 20_000;

/** In alphabetical order, because the stages are not a sequence. */
export const GRIEF_STAGES = [
  'acceptance',
  'anger',
  'bargaining',
  'denial',
  'depression',
  'unsure',
] as const;
export type GriefStage = (typeof GRIEF_STAGES)[number];

export const entrySchema = z.object({
  id: z.uuid(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  entryDate: calendarDateSchema,
  title: createTextSchema('The title', MAX_TITLE_LENGTH).trim(),
  body: createTextSchema('This entry', MAX_BODY_LENGTH).refine(
    (body) => !isBlank(body),
    'Write a few words first. One line is enough.',
  ),
  promptId: z.string().nullable(),
  stage: z.enum(GRIEF_STAGES).nullable(),
  lovedOneId: z.uuid().nullable(),
  moodLogId: z.uuid().nullable(),
  isDraft: z.literal(false),
});

export type Entry = z.infer<typeof entrySchema>;
