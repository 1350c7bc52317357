import { appTable } from './csv/app-table';
import { findTable } from './csv/table';
import type { Reading, ReadingOptions } from './format';
import { ownCsv } from './formats/own-csv';
import { spreadsheet } from './formats/spreadsheet';
import type { Loose } from './loose';
import { ImportError } from './report';

const TABLES = [
  ownCsv,
  appTable('1password-csv'),
  appTable('apple-csv'),
  appTable('chrome-csv'),
  appTable('firefox-csv'),
  spreadsheet,
];

export const readJson = (_json: Loose, _options: ReadingOptions): Promise<Reading> =>
  Promise.reject(new ImportError({ kind: 'unknown' }));

export const readArchive = (_bytes: Uint8Array, _options: ReadingOptions): Promise<Reading> =>
  Promise.reject(new ImportError({ kind: 'unknown' }));

export async function readText(text: string, options: ReadingOptions): Promise<Reading> {
  const table = findTable(text);
  const format = table && TABLES.find((each) => each.recognises(table));
  if (!format) throw new ImportError({ kind: 'unknown' });
  return format.read(table, options);
}
