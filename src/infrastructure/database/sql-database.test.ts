import { createMemoryConnection } from '@test/fakes/sql-connection.fake';

import { createQueuedDatabase } from './sql-database';

describe('createQueuedDatabase', () => {
  it('keeps a concurrent statement out of a transaction that rolls back', async () => {
    const database = createQueuedDatabase(createMemoryConnection());
    await database.executeScript('CREATE TABLE items (name)');

    await Promise.allSettled([
      database.runTransaction(async (transaction) => {
        await transaction.runStatement("INSERT INTO items VALUES ('inside')");
        throw new Error('Injected failure');
      }),
      database.runStatement("INSERT INTO items VALUES ('outside')"),
    ]);

    expect(await database.queryRows('SELECT name FROM items')).toEqual([{ name: 'outside' }]);
  });

  it('reports SQLITE_FULL rather than the failure of the ROLLBACK after it', async () => {
    const database = createQueuedDatabase(createMemoryConnection());
    await database.executeScript('CREATE TABLE items (data); PRAGMA max_page_count = 1');

    const result = database.runTransaction((transaction) =>
      transaction.runStatement('INSERT INTO items VALUES (zeroblob(100000))'),
    );

    await expect(result).rejects.toThrow('database or disk is full');
  });
});
