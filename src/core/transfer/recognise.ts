/** Picks the format that recognises some content. In each list the more particular come first. */
import { appTable } from './csv/app-table';
import { findTable } from './csv/table';
import type { Format, Reading, ReadingOptions } from './format';
import { bitwardenCsv } from './formats/bitwarden-csv';
import { bitwardenJson } from './formats/bitwarden-json';
import { dashlaneCsv, oldDashlaneCsv } from './formats/dashlane-csv';
import { enpassJson } from './formats/enpass-json';
import { keePassXml } from './formats/keepass-xml';
import { keePassXcCsv } from './formats/keepassxc-csv';
import { lastPassCsv } from './formats/lastpass-csv';
import { nordPassCsv } from './formats/nordpass-csv';
import { onePassword1pux } from './formats/onepassword-1pux';
import { onePasswordCsv } from './formats/onepassword-csv';
import { ownCsv } from './formats/own-csv';
import { protonPassCsv, protonPassJson } from './formats/protonpass';
import { spreadsheet } from './formats/spreadsheet';
import { vcard } from './formats/vcard';
import type { Loose } from './loose';
import { ImportError } from './report';
import { checkNoEntities } from './xml';

const JSON_FORMATS = [onePassword1pux, protonPassJson, enpassJson, bitwardenJson];

const TEXT_FORMATS = [vcard, keePassXml];

const TABLE_FORMATS = [
  ownCsv,
  bitwardenCsv,
  nordPassCsv,
  protonPassCsv,
  lastPassCsv,
  dashlaneCsv,
  keePassXcCsv,
  onePasswordCsv,
  appTable('firefox-csv'),
  appTable('apple-csv'),
  appTable('chrome-csv'),
  oldDashlaneCsv,
  spreadsheet,
];

function readAs<Source>(
  formats: readonly Format<Source>[],
  source: Source | undefined,
  options: ReadingOptions,
): Promise<Reading> {
  const format = source && formats.find((each) => each.recognises(source));
  if (!format) throw new ImportError({ kind: 'unknown' });
  return format.read(source, options);
}

export const readJson = (json: Loose, options: ReadingOptions): Promise<Reading> =>
  readAs(JSON_FORMATS, json, options);

export function readText(text: string, options: ReadingOptions): Promise<Reading> {
  const isMarkup = /^\s*<[?!a-z]/i.test(text);
  if (isMarkup) checkNoEntities(text);
  return isMarkup || vcard.recognises(text)
    ? readAs(TEXT_FORMATS, text, options)
    : readAs(TABLE_FORMATS, findTable(text), options);
}
