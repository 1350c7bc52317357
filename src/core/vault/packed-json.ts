/**
 * A gzipped JSON object of arrays, written one item to a line. It is packed and unpacked a piece
 * at a time, so that a large vault neither holds up the screen nor stands in memory as one string.
 */
import { utf8toString } from '@exodus/bytes/utf8.js';
import { Gunzip } from 'fflate';
import type { Bytes } from '../ports';
import { forEachInSlices } from '../slices';
import { VaultFileError } from './file-error';
import { blockOf, gzipOf, joined, sizeOf, type Block, type Pausing } from './gzip-blocks';

/** Also checked when packing, so that whatever the app wrote opens again. */
const UNPACKED_LIMIT = 500_000_000;
const PACK_CHARACTERS = 64_000;
const UNPACK_BYTES = 16_000;
const NEWLINE = 10;

const FIRST_LIST = /^\{"(\w+)":\[$/;
const NEXT_LIST = /^\],"(\w+)":\[$/;
const END = ']}';

/** Some items of one list, compressed. Undefined when there are none. */
export type PackedItems = Block | undefined;

function* textOf(first: unknown, rest: Iterable<unknown>): Generator<string> {
  let text = JSON.stringify(first);
  for (const item of rest) {
    text += `,\n${JSON.stringify(item)}`;
    if (text.length < PACK_CHARACTERS) continue;
    yield text;
    text = '';
  }
  yield text;
}

export async function packItems(items: Iterable<unknown>, clock: Pausing): Promise<PackedItems> {
  const iterator = items[Symbol.iterator]();
  const first = iterator.next();
  if (first.done) return undefined;
  return blockOf(textOf(first.value, { [Symbol.iterator]: () => iterator }), clock);
}

const punctuation = new Map<string, Block>();

export async function pack(
  lists: ReadonlyMap<string, readonly PackedItems[]>,
  clock: Pausing,
): Promise<Bytes> {
  const blocks: Block[] = [];
  const write = async (text: string): Promise<void> => {
    const block = punctuation.get(text) ?? (await blockOf([text], clock));
    punctuation.set(text, block);
    blocks.push(block);
  };
  for (const [name, parts] of lists) {
    await write(`${blocks.length === 0 ? '{' : '\n],'}"${name}":[`);
    for (const [index, part] of parts.filter((items) => items !== undefined).entries()) {
      await write(index === 0 ? '\n' : ',\n');
      blocks.push(part);
    }
  }
  await write(`\n${END}\n`);
  if (sizeOf(blocks) > UNPACKED_LIMIT) throw new VaultFileError('too-large');
  return gzipOf(blocks, clock);
}

function* inflated(packed: Bytes): Generator<Uint8Array> {
  const pieces: Uint8Array[] = [];
  const gunzip = new Gunzip((piece) => pieces.push(piece));
  let size = 0;
  for (let at = 0; at < packed.length; at += UNPACK_BYTES) {
    gunzip.push(packed.subarray(at, at + UNPACK_BYTES), at + UNPACK_BYTES >= packed.length);
    for (const piece of pieces.splice(0)) {
      size += piece.length;
      if (size > UNPACKED_LIMIT) throw new VaultFileError('too-large');
      yield piece;
    }
  }
}

function* linesOf(pieces: Iterable<Uint8Array>): Generator<string> {
  let unfinished: Uint8Array[] = [];
  for (const piece of pieces) {
    const end = piece.lastIndexOf(NEWLINE);
    if (end < 0) {
      unfinished.push(piece);
      continue;
    }
    yield* utf8toString(joined([...unfinished, piece.subarray(0, end)])).split('\n');
    unfinished = [piece.subarray(end + 1)];
  }
}

/** Throws a `SyntaxError` when the text is laid out any other way. */
function* parseLines(
  lines: Iterable<string>,
  lists: Map<string, unknown[]>,
  lastWanted?: string,
): Generator<void> {
  let items: unknown[] | undefined;
  for (const line of lines) {
    if (items && !line.startsWith(']')) {
      items.push(JSON.parse(line.endsWith(',') ? line.slice(0, -1) : line));
      yield;
      continue;
    }
    if (items && line === END) return;
    const name = (items ? NEXT_LIST : FIRST_LIST).exec(line)?.[1];
    if (name === undefined) break;
    if (lastWanted !== undefined && lists.has(lastWanted)) return;
    lists.set(name, (items = []));
  }
  throw new SyntaxError('Not one item to a line');
}

/** Reads any gzipped JSON. In our own layout, it can stop after the list named `lastWanted`. */
export async function unpack(packed: Bytes, clock: Pausing, lastWanted?: string): Promise<unknown> {
  const inLines = async (): Promise<unknown> => {
    const lists = new Map<string, unknown[]>();
    const steps = parseLines(linesOf(inflated(packed)), lists, lastWanted);
    await forEachInSlices(clock, steps, () => undefined);
    return Object.fromEntries(lists);
  };
  const whole = async (): Promise<unknown> => {
    const pieces: Uint8Array[] = [];
    await forEachInSlices(clock, inflated(packed), (piece) => pieces.push(piece));
    return JSON.parse(utf8toString(joined(pieces)));
  };
  try {
    // RFC 1952: the last four bytes state the unpacked size, which refuses most cases at once.
    const stated = new DataView(packed.slice(-4).buffer).getUint32(0, true);
    if (stated > UNPACKED_LIMIT) throw new VaultFileError('too-large');
    return await inLines().catch((error: unknown) =>
      error instanceof SyntaxError ? whole() : Promise.reject(error),
    );
  } catch (error) {
    // A parser's message can quote the text, so it is not passed on.
    throw error instanceof VaultFileError ? error : new VaultFileError('damaged');
  }
}
