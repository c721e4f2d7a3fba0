/** A real in-memory SQLite database. Its data outlives closeConnection, as a file's would. */
export function createMemoryConnection() {
  let database = new globalThis.sqlite.oo1.DB(':memory:');

  async function queryRows(sql, parameters = []) {
    const rows = database.selectObjects(sql, parameters.length > 0 ? parameters : undefined);
    return Array.from(rows, (row) => ({ ...row }));
  }

  return {
    queryRows,
    runStatement: async (sql, parameters) => void (await queryRows(sql, parameters)),
    executeScript: async (sql) => void database.exec(sql),
    closeConnection: async () => {},
    async deleteDatabase() {
      database.close();
      database = new globalThis.sqlite.oo1.DB(':memory:');
    },
  };
}
