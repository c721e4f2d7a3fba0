import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { getCurrentPlanAccess } from '@/application/plan/plan-access';
import type { Runtime } from '@/application/runtime/runtime';
import { findPrompt } from '@/content/find-prompt';
import { findProgram, findProgramPrompt } from '@/content/programs/programs';
import { createDraftFromEntry, createEmptyDraft, type Draft } from '@/domain/draft';
import type { Entry } from '@/domain/entry';
import { isProgramLocked } from '@/domain/program';
import { findEntry } from '@/infrastructure/database/entry-repository';
import { getCurrentDate, getCurrentTimestamp } from '@/infrastructure/platform/clock';
import { findDraft, listReadableDrafts } from '@/infrastructure/storage/draft-repository';

import { findVisibleEntry, type UnavailableEntry } from './find-visible-entry';

/** `id` names a draft or a saved entry. Without it, the other fields start a new entry. */
export type EditorTarget = { id?: string; promptId?: string; lovedOneId?: string };

export interface EditorDocument {
  status: 'available';
  initialDraft: Draft;
  /** `null` for a new entry. */
  savedEntry: Entry | null;
}

/** Returns `null` if `promptId` is unknown or belongs to a program that the plan locks. */
function resolvePromptId(runtime: Runtime, promptId: string | undefined): string | null {
  const prompt = findPrompt(promptId);
  const program = findProgram(prompt?.programId);
  if (program && isProgramLocked(getCurrentPlanAccess(runtime), program)) return null;
  return prompt?.id ?? null;
}

function createNewDocument(
  runtime: Runtime,
  { promptId, lovedOneId }: EditorTarget,
): EditorDocument {
  const { clock } = runtime;
  const initialDraft = createEmptyDraft({
    id: randomUUID(),
    createdAt: getCurrentTimestamp(clock),
    entryDate: getCurrentDate(clock),
    // Both ids come from a URL.
    promptId: resolvePromptId(runtime, promptId),
    lovedOneId: z.uuid().safeParse(lovedOneId).data ?? null,
  });
  return { status: 'available', initialDraft, savedEntry: null };
}

/** Returns the latest unsaved answer to a program's prompt, so that its day continues from it. */
async function findProgramDayDraft(
  { database, keyValueStore }: Runtime,
  promptId: string | undefined,
): Promise<Draft | null> {
  if (!findProgramPrompt(promptId)) return null;
  for (const draft of await listReadableDrafts(keyValueStore)) {
    if (draft.promptId === promptId && !(await findEntry(database, draft.id))) return draft;
  }
  return null;
}

export async function loadEditorDocument(
  runtime: Runtime,
  target: EditorTarget,
): Promise<EditorDocument | UnavailableEntry> {
  if (target.id === undefined) {
    const dayDraft = await findProgramDayDraft(runtime, target.promptId);
    if (!dayDraft) return createNewDocument(runtime, target);
    return { status: 'available', initialDraft: dayDraft, savedEntry: null };
  }

  const draft = await findDraft(runtime.keyValueStore, target.id);
  if (draft) {
    return {
      status: 'available',
      initialDraft: draft,
      savedEntry: await findEntry(runtime.database, draft.id),
    };
  }

  const result = await findVisibleEntry(runtime, target.id);
  if (result.status !== 'available') return result;
  return {
    status: 'available',
    initialDraft: createDraftFromEntry(result.entry),
    savedEntry: result.entry,
  };
}
