import { z } from 'zod';

import { timestampSchema } from './local-time';
import { mediaPathSchema } from './media-path';
import { createTextSchema } from './text';

export const MAX_MEMORY_TEXT_LENGTH = 5_000;
export const MAX_CAPTION_LENGTH = 280;

export const memoryTextSchema = createTextSchema('This memory', MAX_MEMORY_TEXT_LENGTH);
export const captionSchema = createTextSchema('The caption', MAX_CAPTION_LENGTH).trim();

export const memoryItemSchema = z
  .object({
    id: z.uuid(),
    lovedOneId: z.uuid(),
    albumId: z.uuid().nullable(),
    kind: z.enum(['photo', 'voice', 'text']),
    filePath: mediaPathSchema.nullable(),
    durationSec: z.int().nonnegative().nullable(),
    text: memoryTextSchema,
    caption: captionSchema,
    createdAt: timestampSchema,
  })
  .refine(({ kind, filePath }) => (kind === 'text') === (filePath === null), {
    path: ['filePath'],
    message: 'filePath must be null exactly when kind is "text"',
  });

export type MemoryItem = z.infer<typeof memoryItemSchema>;
export type MemoryKind = MemoryItem['kind'];

/** Where a memory is listed: in an album, or on the loved one's page when `albumId` is null. */
export const memoryLocationSchema = z.object({
  lovedOneId: z.uuid(),
  albumId: z.uuid().nullable(),
});

export type MemoryLocation = z.infer<typeof memoryLocationSchema>;

/** Where picked photos are stored: as memories, or as the loved one's cover. */
export const photoTargetSchema = memoryLocationSchema.extend({ isCover: z.boolean() });

export type PhotoTarget = z.infer<typeof photoTargetSchema>;

export type PhotoItem = MemoryItem & { kind: 'photo'; filePath: string };

export function isPhotoItem(item: MemoryItem): item is PhotoItem {
  return item.kind === 'photo';
}
