/** expo-sqlite's native module over real SQLite files. The package's JavaScript runs unchanged. */
import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import { openSqlite, scratchFolder } from './sqlite';

export const sqliteFiles = {
  folder: scratchFolder(),
  /** The open connections, newest last. */
  connections: [],
  /** As when the system ends the app: nothing more is written. */
  closeAll() {
    for (const raw of this.connections.splice(0)) if (raw.isOpen) raw.close();
  },
  reset() {
    this.closeAll();
    rmSync(this.folder, { recursive: true, force: true });
    this.folder = scratchFolder();
  },
};

class NativeDatabase {
  constructor(name) {
    const file = path.join(sqliteFiles.folder, path.basename(name));
    this.raw = Object.assign(openSqlite(file), { file });
    sqliteFiles.connections.push(this.raw);
  }
  initAsync = async () => {};
  execAsync = async (sql) => this.raw.exec(sql);
  closeAsync = async () => this.raw.isOpen && this.raw.close();
  prepareAsync = async (statement, sql) => Object.assign(statement, { sql });
}

class NativeStatement {
  async runAsync({ raw }, values, blobs) {
    const rows = raw.all(this.sql, Object.values({ ...values, ...blobs }));
    this.columns = Object.keys(rows[0] ?? {});
    this.rows = rows.map(Object.values);
    return { lastInsertRowId: 0, changes: 0, firstRowValues: this.rows.shift() ?? [] };
  }
  getAllAsync = async () => this.rows.splice(0);
  getColumnNamesAsync = async () => this.columns;
  finalizeAsync = async () => {};
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/databases',
  ensureDatabasePathExistsAsync: async () => {},
  async deleteDatabaseAsync(name) {
    const file = path.join(sqliteFiles.folder, path.basename(name));
    if (sqliteFiles.connections.some((raw) => raw.isOpen && raw.file === file)) {
      throw new Error(`Unable to delete the database '${name}' that is currently open.`);
    }
    if (!existsSync(file)) throw new Error(`Database '${name}' not found`);
    rmSync(file);
  },
};
