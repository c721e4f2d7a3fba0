import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from './sql-database';

export const DATABASE_FILE_NAME = 'journal.db';

export async function openDeviceSqlConnection(directoryUri?: string): Promise<SqlConnection> {
  // A shared connection is reference-counted and could stay open after closeConnection.
  const options = { useNewConnection: true };
  const database = await openDatabaseAsync(DATABASE_FILE_NAME, options, directoryUri);

  async function queryRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const statement = await database.prepareAsync(sql);
    try {
      const result = await statement.executeAsync<Row>(parameters);
      return await result.getAllAsync();
    } finally {
      // sqlite3_finalize fails only by repeating the statement's error, which it must not mask.
      await statement.finalizeAsync().catch(() => undefined);
    }
  }

  return {
    queryRows,
    runStatement: async (sql, parameters) => {
      await queryRows(sql, parameters);
    },
    executeScript: (sql) => database.execAsync(sql),
    closeConnection: () => database.closeAsync(),
  };
}
