import type { Doc } from '../core/merge/doc';
import { writeFile, type ExportFormat } from '../core/transfer/write-file';
import { Failure } from './failure';
import { machine } from './machine';
import { docsIn, liveNotes, openFile, type FileOptions } from './open-file';
import { choosePassphrase } from './passphrase';
import { escapeControls, print } from './terminal';

export interface ConvertOptions extends FileOptions {
  to: ExportFormat | 'ics';
  reminderHour: number;
}

async function calendarOf(docs: readonly Doc[], reminderHour: number): Promise<Uint8Array> {
  const { calendarFile } = await import('../core/dates/calendar-file');
  const text = await calendarFile(liveNotes(docs), { reminderHour, clock: machine.clock });
  if (text === null) throw new Failure('These notes have no dates to put in a calendar.');
  return Buffer.from(text);
}

async function written(docs: readonly Doc[], options: ConvertOptions): Promise<Uint8Array> {
  const { to, language, reminderHour } = options;
  const parts = { ...machine, language };
  if (to === 'ics') return calendarOf(docs, reminderHour);
  if (to !== 'encrypted') return writeFile(docs, { ...parts, format: to });
  return writeFile(docs, { ...parts, format: to, passphrase: await choosePassphrase() });
}

export async function convert(file: string, options: ConvertOptions): Promise<void> {
  const docs = await docsIn(await openFile(file), options);
  const bytes = await written(docs, options);
  // A file or a pipe gets the exact bytes.
  await print(process.stdout.isTTY ? escapeControls(Buffer.from(bytes).toString()) : bytes);
}
