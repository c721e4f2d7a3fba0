import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync } from 'expo-sqlite';

import {
  DATABASE_FILE_NAME,
  openDeviceSqlConnection,
} from '@/infrastructure/database/device-sql-connection';
import type { SqlConnection } from '@/infrastructure/database/sql-database';
import type { KeyValueStore } from '@/infrastructure/storage/key-value-store';

function rejectWrite(): Promise<never> {
  return Promise.reject(new Error('database or disk is full'));
}

export async function openBrowserSqlConnection(isStorageFull: boolean): Promise<SqlConnection> {
  performance.mark('sqlite:start');
  const connection = await openDeviceSqlConnection();
  performance.measure('wasm', 'sqlite:start');
  // Without shared memory, SQLite accepts WAL, which phones use, only under an exclusive lock.
  await connection.executeScript('PRAGMA locking_mode = EXCLUSIVE');
  // Each page read is a slow call into the browser's file system, so use large, cached pages.
  await connection.executeScript('PRAGMA page_size = 65536; PRAGMA cache_size = -65536');
  return isStorageFull ? { ...connection, runStatement: rejectWrite } : connection;
}

export async function deleteBrowserDatabase(): Promise<void> {
  // deleteDatabaseAsync rejects unless the database exists and is closed.
  await (await openDeviceSqlConnection()).closeConnection();
  await deleteDatabaseAsync(DATABASE_FILE_NAME);
}

export function createBrowserKeyValueStore(isStorageFull: boolean): KeyValueStore {
  return isStorageFull ? { ...AsyncStorage, setItem: rejectWrite } : AsyncStorage;
}
