import { isLive } from '../../src/core/merge/doc';
import { readNote } from '../../src/core/notes/read';
import { readFile } from '../../src/core/transfer/read-file';
import { writeFile } from '../../src/core/transfer/write-file';
import { fakeClock } from './clock';
import { cryptography } from './vault';

const parts = { language: 'en', clock: fakeClock(), cryptography };

/** Reads bytes, text, or an object as its JSON. Adds the live `notes`. */
export async function read(input, options = {}) {
  const text = () => (typeof input === 'string' ? input : JSON.stringify(input));
  const bytes = ArrayBuffer.isView(input) ? input : Buffer.from(text());
  const file = await readFile(bytes, { ...parts, ...options });
  return { ...file, notes: file.docs.filter(isLive).map(readNote) };
}

export const write = (docs, format, options = {}) =>
  writeFile(docs, { ...parts, format, ...options });

export const failureOf = (input, options = {}) =>
  read(input, options).then(
    () => undefined,
    (error) => error.failure ?? Promise.reject(error),
  );

/** A note's fields and dates as `label|type|value` lines. */
export const linesOf = (note) => [
  ...note.fields.map(({ label, type, value }) => `${label}|${type}|${value}`),
  ...note.dates.map(({ label, kind, date }) => `${label}|${kind}|${date}`),
];
