import { openDatabaseAsync } from 'expo-sqlite';
import type { Database } from '../core/ports';
import { StorageError } from '../core/vault/errors';
import { sqliteDatabase } from './sqlite-database';

export const openDatabase = async (): Promise<Database> =>
  sqliteDatabase(await openDatabaseAsync('notes.db'));

/** A new key would show an empty vault over notes that may still be recovered. */
export async function refuseNewKeyOverNotes(database: Database): Promise<void> {
  if ((await database.ids('records')).length === 0) return;
  await database.close();
  throw new StorageError('key-missing');
}
