import { AppError } from '@/domain/app-error';

import { MIGRATIONS } from './schema';
import { createQueuedDatabase, type SqlConnection, type SqlDatabase } from './sql-database';
import { queryFirstRow } from './sql-statements';

// synchronous = FULL makes a commit survive power loss; secure_delete zeroes deleted content.
const CONNECTION_PRAGMAS = `
PRAGMA journal_mode = WAL;
PRAGMA synchronous = FULL;
PRAGMA foreign_keys = ON;
PRAGMA secure_delete = ON;
`;

async function applyMigrations(
  database: SqlDatabase,
  migrations: readonly string[],
): Promise<void> {
  const row = await queryFirstRow<{ user_version: number }>(database, 'PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new AppError(
      'NewerSchema',
      `user_version ${storedVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  await database.executeScript(CONNECTION_PRAGMAS);
  for (const [index, migration] of migrations.entries()) {
    if (index < storedVersion) continue;
    await database.runTransaction((transaction) =>
      transaction.executeScript(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

/** Configures and migrates `connection`. Closes it on failure, so that a retry starts clean. */
export async function initializeDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<SqlDatabase> {
  const database = createQueuedDatabase(connection);
  try {
    await applyMigrations(database, migrations);
    return database;
  } catch (error) {
    await database.closeConnection();
    throw error;
  }
}
