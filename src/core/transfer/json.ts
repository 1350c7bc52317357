import { checkDepth } from './limits';
import type { Pace } from './progress';
import { ImportError } from './report';
import { PIF_SEPARATOR } from './signatures';
import { forEachInSlices } from '../slices';

const STRIDE = 2000;
/** Where exports keep their items: `{"items": [{…}]}`. */
const ITEM_DEPTH = 3;

function endOfString(json: string, opening: number): number {
  for (let at = json.indexOf('"', opening + 1); at >= 0; at = json.indexOf('"', at + 1)) {
    let backslashes = 0;
    while (json[at - 1 - backslashes] === '\\') backslashes += 1;
    if (backslashes % 2 === 0) return at + 1;
  }
  return json.length;
}

/** The start and end of each array or object at the items' depth. Refuses deep nesting on the way. */
function* itemSpans(json: string): Generator<[start: number, end: number] | undefined> {
  const marks = /["[\]{}]/g;
  let start = 0;
  for (let depth = 0, seen = 1; marks.test(json); seen += 1) {
    const at = marks.lastIndex - 1;
    const mark = json[at];
    if (mark === '"') marks.lastIndex = endOfString(json, at);
    else if (mark === '[' || mark === '{') {
      checkDepth((depth += 1));
      if (depth === ITEM_DEPTH) start = at;
    } else if (depth-- === ITEM_DEPTH) yield [start, at + 1];
    // A chance to pause inside a large item.
    if (seen % STRIDE === 0) yield;
  }
}

const isContainer = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Parses the items one at a time, then the rest with `[n]` standing for the nth item. */
async function parseInSlices(json: string, { clock }: Pace): Promise<unknown> {
  const items: unknown[] = [];
  const outline: string[] = [];
  let done = 0;
  await forEachInSlices(clock, itemSpans(json), (span) => {
    if (!span) return;
    outline.push(json.slice(done, span[0]), `[${items.length}]`);
    items.push(JSON.parse(json.slice(...span)));
    done = span[1];
  });
  const root: unknown = JSON.parse(outline.join('') + json.slice(done));
  for (const list of isContainer(root) ? Object.values(root).filter(isContainer) : []) {
    await forEachInSlices(clock, Object.keys(list), (key) => {
      const standIn = list[key];
      if (Array.isArray(standIn)) list[key] = items[standIn[0]];
    });
  }
  return root;
}

export async function parseJson(json: string, pace: Pace): Promise<unknown> {
  try {
    return await parseInSlices(json, pace);
  } catch (error) {
    if (error instanceof ImportError) throw error;
    if (json.includes(PIF_SEPARATOR)) {
      throw new ImportError({ kind: 'unreadable', file: '1password-1pif' });
    }
    throw new ImportError({ kind: 'damaged', syntax: 'json' });
  }
}
