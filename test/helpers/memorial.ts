import { listMemoryItemPage } from '@/infrastructure/database/memory-item-repository';

import { createLovedOne } from './records';
import { createSeededRuntime } from './seeded-services';

export const LOVED_ONE = createLovedOne();
export const PAGE_LOCATION = { lovedOneId: LOVED_ONE.id, albumId: null };

/** A Premium install that holds `LOVED_ONE`. */
export const MEMORIAL_OPTIONS = { billingMode: 'premium', lovedOnes: [LOVED_ONE] };

export function createMemorialRuntime(options = {}) {
  return createSeededRuntime({ ...MEMORIAL_OPTIONS, ...options });
}

export function listStoredMemories({ sqlConnection }, albumId = null) {
  return listMemoryItemPage(sqlConnection, { ...PAGE_LOCATION, albumId });
}

export function listMediaFileUris({ fileSystem }) {
  return fileSystem.listFileUris(fileSystem.documentDirectoryUri);
}

/** Makes every `statementType`, such as INSERT, on `table` fail as a full disk does. */
export function failStatements({ sqlConnection }, statementType, table) {
  return sqlConnection.executeScript(
    `CREATE TRIGGER fail_statement BEFORE ${statementType} ON ${table}
     BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`,
  );
}
