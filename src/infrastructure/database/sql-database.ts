import { createTaskQueue } from '@/shared/async/task-queue';

export type SqlValue = string | number | null;

/** What a repository needs: either the database or an open transaction. */
export interface SqlExecutor {
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** A driver. It does no queueing of its own. */
export interface SqlConnection extends SqlExecutor {
  closeConnection(): Promise<void>;
}

export interface SqlDatabase extends SqlConnection {
  /** `task` must use `transaction`: a call on the database would wait for `task` and deadlock. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/** Serializes all use of `connection`, so no statement joins another caller's transaction. */
export function createQueuedDatabase(connection: SqlConnection): SqlDatabase {
  const enqueueTask = createTaskQueue();
  return {
    executeScript: (sql) => enqueueTask(() => connection.executeScript(sql)),
    runStatement: (sql, parameters) => enqueueTask(() => connection.runStatement(sql, parameters)),
    queryRows: (sql, parameters) => enqueueTask(() => connection.queryRows(sql, parameters)),
    closeConnection: () => enqueueTask(() => connection.closeConnection()),
    runTransaction: (task) =>
      enqueueTask(async () => {
        await connection.executeScript('BEGIN IMMEDIATE');
        try {
          const result = await task(connection);
          await connection.executeScript('COMMIT');
          return result;
        } catch (error) {
          // SQLITE_FULL can roll back by itself. ROLLBACK then fails and must not mask `error`.
          await connection.executeScript('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
