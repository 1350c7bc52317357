import { toHex } from '@exodus/bytes/hex.js';
import { md5 } from '@noble/hashes/legacy.js';
import type { Bytes, Clock } from '../../core/ports';
import { forEachInSlices } from '../../core/slices';

const PIECE_BYTES = 16_384;

/** As Drive's `md5Checksum`. It finds accidents only; the vault's own seal stops tampering. */
export async function checksumOf(bytes: Bytes, clock: Clock): Promise<string> {
  const hash = md5.create();
  const pieces = Array.from({ length: Math.ceil(bytes.length / PIECE_BYTES) }, (_, index) =>
    bytes.subarray(index * PIECE_BYTES, (index + 1) * PIECE_BYTES),
  );
  await forEachInSlices(clock, pieces, (piece) => hash.update(piece));
  return toHex(hash.digest());
}
