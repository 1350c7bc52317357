import { once } from 'node:events';

// Control characters start escape sequences, and direction overrides reorder what follows them.
const ACTIVE_CHARACTERS = /[\p{Cc}\u2028\u2029\u202a-\u202e\u2066-\u2069]/gu;

/** One line that a terminal shows and does not obey. */
export const plainLine = (text: string): string =>
  text.replace(/[\t\r\n]+/g, ' ').replace(ACTIVE_CHARACTERS, '\ufffd');

const escaped = (character: string): string =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** Like `plainLine`, but keeps the lines, and leaves JSON meaning what it meant. */
export const escapeControls = (text: string): string =>
  text
    .split(/\r?\n/)
    .map((line) => line.replace(ACTIVE_CHARACTERS, escaped))
    .join('\n');

/** Writes a line to standard error. */
export function report(line: string): void {
  process.stderr.write(`${plainLine(line)}\n`);
}

/** Writes to standard output, waiting for a slow reader. */
export async function print(output: string | Uint8Array): Promise<void> {
  if (!process.stdout.write(output)) await once(process.stdout, 'drain');
}
