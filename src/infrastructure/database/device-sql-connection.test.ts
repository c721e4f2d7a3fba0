import { openDatabaseAsync } from 'expo-sqlite';

import { openDeviceSqlConnection } from './device-sql-connection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function openConnection(statement) {
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  return openDeviceSqlConnection('file:///Documents/journal');
}

describe('openDeviceSqlConnection', () => {
  it('opens an unshared connection in the given directory', async () => {
    await openConnection();

    expect(openDatabaseAsync).toHaveBeenCalledWith(
      'journal.db',
      { useNewConnection: true },
      'file:///Documents/journal',
    );
  });

  it('finalizes the statement after reading its rows', async () => {
    const finalizeAsync = jest.fn(async () => {});
    const connection = await openConnection({
      executeAsync: async ([id]) => ({ getAllAsync: async () => [{ id }] }),
      finalizeAsync,
    });

    expect(await connection.queryRows('SELECT ? AS id', [7])).toEqual([{ id: 7 }]);
    expect(finalizeAsync).toHaveBeenCalledTimes(1);
  });

  it("reports the statement's error when finalizing fails too", async () => {
    const connection = await openConnection({
      executeAsync: () => Promise.reject(new Error('Error code 13: database or disk is full')),
      finalizeAsync: () => Promise.reject(new Error('Error finalizing statement')),
    });

    await expect(connection.runStatement('INSERT')).rejects.toThrow('database or disk is full');
  });
});
