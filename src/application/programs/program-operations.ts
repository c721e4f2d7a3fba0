import { getCurrentPlanAccess } from '@/application/plan/plan-access';
import type { Runtime } from '@/application/runtime/runtime';
import { findProgram, findProgramPrompt } from '@/content/programs/programs';
import { assertFeatureUnlocked } from '@/domain/plan-access';
import { isProgramLocked, type Program } from '@/domain/program';
import {
  completeCurrentDay,
  createInitialProgress,
  findPendingPrompt,
} from '@/domain/program-progress';
import {
  findProgramProgress,
  pauseActiveProgress,
  upsertProgramProgress,
} from '@/infrastructure/database/program-progress-repository';
import type { SqlExecutor } from '@/infrastructure/database/sql-database';
import { getCurrentDate } from '@/infrastructure/platform/clock';

function assertProgramUnlocked(runtime: Runtime, program: Program): void {
  if (program.premium) assertFeatureUnlocked(getCurrentPlanAccess(runtime), 'programs');
}

/** Starts or restarts `program` at day 1 and pauses any other active one. Entries are kept. */
export async function startProgram(runtime: Runtime, program: Program): Promise<void> {
  assertProgramUnlocked(runtime, program);
  const progress = createInitialProgress(program.id, getCurrentDate(runtime.clock));
  await runtime.database.runTransaction(async (transaction) => {
    await pauseActiveProgress(transaction);
    await upsertProgramProgress(transaction, progress);
  });
}

/** Activates `program` if it is paused, and pauses any other active one. */
export async function resumeProgram(runtime: Runtime, program: Program): Promise<void> {
  assertProgramUnlocked(runtime, program);
  await runtime.database.runTransaction(async (transaction) => {
    const progress = await findProgramProgress(transaction, program.id);
    if (progress?.status !== 'paused') return;
    await pauseActiveProgress(transaction);
    await upsertProgramProgress(transaction, { ...progress, status: 'active' });
  });
}

export function pauseActiveProgram({ database }: Runtime): Promise<void> {
  return pauseActiveProgress(database);
}

/** Advances the program whose pending prompt is `promptId`, if the plan includes that program. */
export async function recordProgramAnswer(
  runtime: Runtime,
  transaction: SqlExecutor,
  promptId: string | null,
): Promise<void> {
  const program = findProgram(findProgramPrompt(promptId)?.programId);
  if (!program || isProgramLocked(getCurrentPlanAccess(runtime), program)) return;
  const progress = await findProgramProgress(transaction, program.id);
  const currentDate = getCurrentDate(runtime.clock);
  if (!progress || findPendingPrompt({ program, progress }, currentDate)?.id !== promptId) return;
  await upsertProgramProgress(transaction, completeCurrentDay({ program, progress }, currentDate));
}
