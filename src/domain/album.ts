import { z } from 'zod';

import { timestampSchema } from './local-time';
import { createTextSchema } from './text';

export const MAX_ALBUM_TITLE_LENGTH = 60;

export const albumSchema = z.object({
  id: z.uuid(),
  lovedOneId: z.uuid(),
  title: createTextSchema('The name', MAX_ALBUM_TITLE_LENGTH)
    .trim()
    .min(1, 'Give the album a name.'),
  createdAt: timestampSchema,
});

export type Album = z.infer<typeof albumSchema>;
