/** Load it on first use. */
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { encode } from 'uqr';

/** ISO/IEC 18004: the quiet zone, and what the largest code holds at level M. */
const QUIET_ZONE = 4;
const MOST_BYTES = 2331;

/** Rows of modules, true for dark, with the quiet zone. Null when the text does not fit. */
export function qrMatrix(payload: string): boolean[][] | null {
  const bytes = utf8fromStringLoose(payload);
  if (bytes.length > MOST_BYTES) return null;
  return encode(Array.from(bytes), { ecc: 'M', border: QUIET_ZONE }).data;
}
