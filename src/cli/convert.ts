import type { Doc } from '../core/merge/doc';
import { writeFile, type ExportFormat } from '../core/transfer/write-file';
import { machine } from './machine';
import { openFile, type FileOptions } from './open-file';
import { choosePassphrase } from './passphrase';
import { escapeControls, print } from './terminal';

export interface ConvertOptions extends FileOptions {
  to: ExportFormat;
}

async function written(
  docs: readonly Doc[],
  { to, language }: ConvertOptions,
): Promise<Uint8Array> {
  const parts = { ...machine, language };
  if (to !== 'encrypted') return writeFile(docs, { ...parts, format: to });
  return writeFile(docs, { ...parts, format: to, passphrase: await choosePassphrase() });
}

export async function convert(file: string, options: ConvertOptions): Promise<void> {
  const { docs } = await openFile(file, options);
  const bytes = await written(docs, options);
  // A file or a pipe gets the exact bytes.
  await print(process.stdout.isTTY ? escapeControls(Buffer.from(bytes).toString()) : bytes);
}
