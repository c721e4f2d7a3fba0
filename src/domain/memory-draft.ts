import { z } from 'zod';

import { captionSchema, memoryLocationSchema, memoryTextSchema } from './memory-item';
import { isBlank } from './text';

/** An unsaved written memory, or unsaved changes to the one with its id. It has no length limit. */
export const memoryDraftSchema = memoryLocationSchema.extend({
  id: z.uuid(),
  text: z.string(),
  caption: z.string(),
});

export const savableMemoryDraftSchema = memoryDraftSchema.extend({
  text: memoryTextSchema.trim().min(1, 'Write a few words first.'),
  caption: captionSchema,
});

export type MemoryDraft = z.infer<typeof memoryDraftSchema>;

export function hasSameMemoryContent(first: MemoryDraft, second: MemoryDraft): boolean {
  return first.text === second.text && first.caption === second.caption;
}

export function hasUnsavedMemoryContent(
  draft: MemoryDraft,
  savedItem: MemoryDraft | null,
): boolean {
  return savedItem ? !hasSameMemoryContent(draft, savedItem) : !isBlank(draft.text + draft.caption);
}
