import sqlite from 'node-sqlite3-wasm';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const scratchFolder = () => mkdtempSync(path.join(tmpdir(), 'secure-notes-'));

/** Real SQLite on a real file. */
export function openSqlite(file) {
  // This build locks with a folder, which a killed process leaves behind.
  rmSync(`${file}.lock`, { recursive: true, force: true });
  return new sqlite.Database(file);
}

/** The part of an expo-sqlite connection that the database adapter uses. */
export function sqliteConnection(file) {
  const raw = openSqlite(file);
  return {
    raw,
    execAsync: async (sql) => raw.exec(sql),
    runAsync: async (sql, values) => raw.run(sql, values),
    getAllAsync: async (sql, values) => raw.all(sql, values),
    closeAsync: async () => raw.close(),
  };
}
