import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { forEachInSlices } from '../slices';
import { withLineFeeds } from './item';
import type { Pace } from './progress';
import { ImportError } from './report';

const PIECE_BYTES = 32 * 1024;
const LONG_JOIN = 100;

/** A byte-order mark at the start of `bytes` overrides `label`; garbled text is refused. */
function decoderFor(bytes: Uint8Array, label = 'utf-8') {
  const encoding = getBOMEncoding(bytes) ?? normalizeEncoding(label);
  if (!encoding) throw new ImportError({ kind: 'unknown-encoding', encoding: label });
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  return (piece: Uint8Array, stream: boolean): string => {
    try {
      return (decoder ??= new TextDecoder(encoding, { fatal: true })).decode(piece, { stream });
    } catch {
      throw new ImportError({ kind: 'wrong-encoding', encoding });
    }
  };
}

export const decode = (bytes: Uint8Array, label?: string): string =>
  decoderFor(bytes, label)(bytes, false);

function* linePieces(bytes: Uint8Array, label?: string): Generator<string> {
  const next = decoderFor(bytes, label);
  let held = '';
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    const more = at + PIECE_BYTES < bytes.length;
    const text = held + next(bytes.subarray(at, at + PIECE_BYTES), more);
    // A line end may go on in the next piece.
    held = more ? (/\r+$/.exec(text.slice(-2))?.[0] ?? '') : '';
    yield withLineFeeds(text.slice(0, text.length - held.length));
  }
}

/** A whole file's text, with line feeds only, in slices that leave the screen free. */
export async function decodeFile(
  bytes: Uint8Array,
  { clock }: Pace,
  label?: string,
): Promise<string> {
  const pieces: string[] = [];
  await forEachInSlices(clock, linePieces(bytes, label), (piece) => pieces.push(piece));
  if (pieces.length < LONG_JOIN) return pieces.join('');
  // Joining cannot be sliced, so it gets a turn of its own.
  await clock.pause();
  const text = pieces.join('');
  await clock.pause();
  return text;
}
