import { z } from 'zod';

import { type CalendarDate, calendarDateSchema } from './calendar-date';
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

/** The rules for saving. A stored record is exempt from them, since the clock can move backward. */
export function createLovedOneInputSchema(currentDate: CalendarDate): typeof lovedOneSchema {
  return lovedOneSchema.superRefine((lovedOne, context) => {
    for (const fieldName of ['birthDate', 'deathDate'] as const) {
      const date = lovedOne[fieldName];
      if (date === null || date <= currentDate) continue;
      context.addIssue({
        code: 'custom',
        path: [fieldName],
        message: 'This date is in the future.',
      });
    }
  });
}

export function createEmptyLovedOne(id: string): LovedOne {
  return { id, name: '', relationship: '', birthDate: null, deathDate: null, coverPhotoPath: null };
}
