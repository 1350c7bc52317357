import { checkDepth } from './limits';
import { parsedJson } from './loose';
import type { Pace } from './progress';
import { ImportError } from './report';
import { PIF_SEPARATOR } from './signatures';
import { forEachInSlices } from '../slices';

const STRIDE = 2000;

function endOfString(json: string, opening: number): number {
  for (let at = json.indexOf('"', opening + 1); at >= 0; at = json.indexOf('"', at + 1)) {
    let backslashes = 0;
    while (json[at - 1 - backslashes] === '\\') backslashes += 1;
    if (backslashes % 2 === 0) return at + 1;
  }
  return json.length;
}

/** Refuses deep nesting before a parser spends memory on it. Yields where it may pause. */
function* checkNesting(json: string): Generator<void> {
  const marks = /["[\]{}]/g;
  for (let depth = 0, seen = 1; marks.test(json); seen += 1) {
    const mark = json[marks.lastIndex - 1];
    if (mark === '"') marks.lastIndex = endOfString(json, marks.lastIndex - 1);
    else checkDepth((depth += mark === '[' || mark === '{' ? 1 : -1));
    if (seen % STRIDE === 0) yield;
  }
}

export async function parseJson(json: string, { clock }: Pace): Promise<unknown> {
  await forEachInSlices(clock, checkNesting(json), () => undefined);
  const parsed = parsedJson(json);
  if (parsed !== undefined) return parsed;
  if (json.includes(PIF_SEPARATOR)) {
    throw new ImportError({ kind: 'unreadable', file: '1password-1pif' });
  }
  throw new ImportError({ kind: 'damaged', syntax: 'json' });
}
