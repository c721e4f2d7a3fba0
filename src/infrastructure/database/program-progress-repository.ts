import type { ProgramProgress } from '@/domain/program-progress';

import type { SqlExecutor } from './sql-database';

type ProgramProgressRow = Omit<ProgramProgress, 'completedDays'> & { completedDays: string };

export async function listProgramProgress(executor: SqlExecutor): Promise<ProgramProgress[]> {
  const rows = await executor.queryRows<ProgramProgressRow>(
    `SELECT program_id AS programId, started_on AS startedOn, current_day AS currentDay,
       completed_days AS completedDays, status, last_answered_on AS lastAnsweredOn
     FROM program_progress ORDER BY program_id`,
  );
  return rows.map((row) => ({ ...row, completedDays: JSON.parse(row.completedDays) }));
}

export async function findProgramProgress(
  executor: SqlExecutor,
  programId: string,
): Promise<ProgramProgress | null> {
  // The table has at most one row per bundled program.
  const progressList = await listProgramProgress(executor);
  return progressList.find((progress) => progress.programId === programId) ?? null;
}

/** Rejects if `progress` is active while another program is. */
export function upsertProgramProgress(
  executor: SqlExecutor,
  progress: ProgramProgress,
): Promise<void> {
  // INSERT OR REPLACE would resolve a conflict on one_active_program by deleting the other row.
  return executor.runStatement(
    `INSERT INTO program_progress
       (program_id, started_on, current_day, completed_days, status, last_answered_on)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (program_id) DO UPDATE SET started_on = excluded.started_on,
       current_day = excluded.current_day, completed_days = excluded.completed_days,
       status = excluded.status, last_answered_on = excluded.last_answered_on`,
    [
      progress.programId,
      progress.startedOn,
      progress.currentDay,
      JSON.stringify(progress.completedDays),
      progress.status,
      progress.lastAnsweredOn,
    ],
  );
}

export function pauseActiveProgress(executor: SqlExecutor): Promise<void> {
  return executor.runStatement(
    "UPDATE program_progress SET status = 'paused' WHERE status = 'active'",
  );
}
