import { z } from 'zod';

import { calendarDateSchema } from './calendar-date';
import { mediaPathSchema } from './media-path';
import { createTextSchema } from './text';

export const MAX_NAME_LENGTH = 60;
export const MAX_RELATIONSHIP_LENGTH = 40;

export const lovedOneSchema = z
  .object({
    id: z.uuid(),
    name: createTextSchema('The name', MAX_NAME_LENGTH)
      .trim()
      .min(1, 'Add a name, or what you call them.'),
    relationship: createTextSchema('This', MAX_RELATIONSHIP_LENGTH).trim(),
    birthDate: calendarDateSchema.nullable(),
    deathDate: calendarDateSchema.nullable(),
    coverPhotoPath: mediaPathSchema.nullable(),
  })
  .refine(({ birthDate, deathDate }) => !birthDate || !deathDate || birthDate <= deathDate, {
    path: ['deathDate'],
    message: 'This date is before the day they were born.',
  });

export type LovedOne = z.infer<typeof lovedOneSchema>;
