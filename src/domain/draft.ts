import { z } from 'zod';

import { type Entry, entrySchema } from './entry';
import { type Timestamp, timestampSchema } from './local-time';
import { type MoodLog, type MoodScore, moodScoreSchema } from './mood-log';
import { createExcerpt } from './search';
import { isBlank } from './text';

/** An entry that is not saved yet, or unsaved edits to the entry with the same id. */
export const draftSchema = entrySchema.extend({
  // A draft keeps blank and over-long text; only Save applies the limits.
  title: z.string(),
  body: z.string(),
  isDraft: z.literal(true),
  /** `null` follows the check-in of `entryDate`. A `score` of `null` means no mood. */
  moodSelection: z
    .object({ score: moodScoreSchema.nullable(), selectedAt: timestampSchema })
    .nullable(),
});

export type Draft = z.infer<typeof draftSchema>;

export const savableDraftSchema = draftSchema.extend({
  title: entrySchema.shape.title,
  body: entrySchema.shape.body,
});

export function createEmptyDraft(
  fields: Pick<Draft, 'id' | 'createdAt' | 'entryDate' | 'promptId' | 'lovedOneId'>,
): Draft {
  return {
    ...fields,
    updatedAt: fields.createdAt,
    title: '',
    body: '',
    stage: null,
    moodLogId: null,
    moodSelection: null,
    isDraft: true,
  };
}

export function createDraftFromEntry(entry: Entry): Draft {
  const moodSelection = entry.moodLogId ? null : { score: null, selectedAt: entry.updatedAt };
  return { ...entry, moodSelection, isDraft: true };
}

const EDITABLE_FIELDS = ['title', 'body', 'entryDate', 'promptId', 'stage', 'lovedOneId'] as const;

export function hasSameContent(first: Draft, second: Draft): boolean {
  return (
    EDITABLE_FIELDS.every((field) => first[field] === second[field]) &&
    first.moodSelection?.score === second.moodSelection?.score
  );
}

/** A new entry needs a draft once it has text; a saved one, once any field differs. */
export function hasUnsavedChanges(draft: Draft, savedEntry: Entry | null): boolean {
  if (savedEntry) return !hasSameContent(draft, createDraftFromEntry(savedEntry));
  return !isBlank(draft.title) || !isBlank(draft.body);
}

export function getDraftPreview({ title, body }: Draft): string {
  return createExcerpt(isBlank(title) ? body : title);
}

/** `selectedAt` is never before the existing check-in, even after the clock was set back. */
export function createMoodSelection(
  score: MoodScore | null,
  moodLog: MoodLog | null,
  now: Timestamp,
): Draft['moodSelection'] {
  return { score, selectedAt: moodLog && moodLog.updatedAt > now ? moodLog.updatedAt : now };
}

/** Returns the entry's mood. A check-in made after `selection` takes precedence over it. */
export function resolveMoodScore(
  selection: Draft['moodSelection'],
  moodLog: MoodLog | null,
): MoodScore | null {
  if (selection === null) return moodLog?.score ?? null;
  if (selection.score === null) return null;
  return moodLog && moodLog.updatedAt > selection.selectedAt ? moodLog.score : selection.score;
}
