/** expo-sqlite's native module over real SQLite files. The package's JavaScript runs unchanged. */
import { rmSync } from 'node:fs';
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
  constructor(file) {
    this.raw = openSqlite(path.join(sqliteFiles.folder, path.basename(file)));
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
  deleteDatabaseAsync: async (file) => rmSync(path.join(sqliteFiles.folder, path.basename(file))),
};
