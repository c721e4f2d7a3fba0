import { createMemoryConnection } from '@test/fakes/sql-connection.fake';

import { initializeDatabase } from './initialize-database';

async function listTableNames(connection) {
  const rows = await connection.queryRows("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return rows.map((row) => row.name);
}

describe('initializeDatabase', () => {
  it.each(['foreign_keys', 'secure_delete'])('enables %s', async (pragma) => {
    const database = await initializeDatabase(createMemoryConnection());

    expect(await database.queryRows(`PRAGMA ${pragma}`)).toEqual([{ [pragma]: 1 }]);
  });

  it('runs only the migrations after the stored version', async () => {
    const connection = createMemoryConnection();
    await initializeDatabase(connection, ['CREATE TABLE first (id)']);

    await initializeDatabase(connection, ['CREATE TABLE first (id)', 'CREATE TABLE second (id)']);

    expect(await listTableNames(connection)).toEqual(['first', 'second']);
  });

  it('rolls back a migration that fails halfway', async () => {
    const connection = createMemoryConnection();
    const migrations = ['CREATE TABLE first (id)', 'CREATE TABLE second (id); INVALID'];

    await expect(initializeDatabase(connection, migrations)).rejects.toThrow('syntax error');

    expect(await listTableNames(connection)).toEqual(['first']);
    expect(await connection.queryRows('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
  });

  it('refuses a newer schema without changing it', async () => {
    const connection = createMemoryConnection();
    await connection.executeScript('PRAGMA user_version = 99');

    await expect(initializeDatabase(connection)).rejects.toMatchObject({ code: 'NewerSchema' });

    expect(await listTableNames(connection)).toEqual([]);
  });
});
