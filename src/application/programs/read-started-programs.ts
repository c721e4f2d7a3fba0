import type { Runtime } from '@/application/runtime/runtime';
import { PROGRAMS } from '@/content/programs/programs';
import type { StartedProgram } from '@/domain/program-progress';
import { listProgramProgress } from '@/infrastructure/database/program-progress-repository';

/** Returns the bundled programs that have progress, in display order. */
export async function readStartedPrograms({ database }: Runtime): Promise<StartedProgram[]> {
  const progressList = await listProgramProgress(database);
  return PROGRAMS.flatMap((program) => {
    const progress = progressList.find(({ programId }) => programId === program.id);
    return progress ? [{ program, progress }] : [];
  });
}
