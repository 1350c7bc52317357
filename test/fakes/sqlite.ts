import sqlite from 'node-sqlite3-wasm';
import fs, { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const scratchFolder = () => mkdtempSync(path.join(tmpdir(), 'secure-notes-'));

/**
 * SQLite undoes a half-written transaction at the first read, unless another process is writing.
 * This build takes its own lock for another's, so that one question is answered for it.
 */
function rollBack(database) {
  const { accessSync } = fs;
  fs.accessSync = (file, mode) => accessSync(file.replace(/\.lock$/, '.no-other-writer'), mode);
  try {
    database.get('PRAGMA user_version');
  } finally {
    fs.accessSync = accessSync;
  }
}

/** Real SQLite on a real file. */
export function openSqlite(file) {
  // This build locks with a folder, which a killed process leaves behind.
  rmSync(`${file}.lock`, { recursive: true, force: true });
  const database = new sqlite.Database(file);
  if (fs.statSync(`${file}-journal`, { throwIfNoEntry: false })?.size) rollBack(database);
  return database;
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
