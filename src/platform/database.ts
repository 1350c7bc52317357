import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFiles } from '../core/vault/ports';
import { sqliteDatabase, type Connection } from './sqlite-database';
import { countRecords, salvageRows } from './sqlite-salvage';
import { startSqlite } from './sqlite-start';

async function connect(file: string): Promise<Connection> {
  await startSqlite();
  return openDatabaseAsync(file);
}

async function using<T>(file: string, job: (connection: Connection) => Promise<T>): Promise<T> {
  const connection = await connect(file);
  return job(connection).finally(() => connection.closeAsync());
}

async function remove(file: string): Promise<void> {
  await startSqlite();
  await deleteDatabaseAsync(file).catch((error: unknown) => {
    if (!/not found/i.test(String(error))) throw error;
  });
}

export const databaseFiles: DatabaseFiles = {
  open: async (file) => sqliteDatabase(await connect(file)),
  count: (file) => using(file, countRecords),
  salvage: (file) => using(file, salvageRows),
  async rest(file) {
    // Reading rolls back a write that was cut short. After that the journal holds nothing.
    await using(file, countRecords);
    await remove(`${file}-journal`);
  },
  async remove(file) {
    await remove(file);
    await remove(`${file}-journal`);
  },
};
