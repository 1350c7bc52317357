import { toBase64url } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { sha256 } from '@noble/hashes/sha2.js';
import type { Random } from './ports';

const SHORT_ID_BYTES = 6;

/** RFC 9562: version 4 is random, version 8 is made by the application's own rule. */
function uuid(bytes: Uint8Array, version: 4 | 8): string {
  const hex = toHex(bytes);
  const variant = (8 + (parseInt(hex.charAt(16), 16) & 3)).toString(16);
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    version + hex.slice(13, 16),
    variant + hex.slice(17, 20),
    hex.slice(20, 32),
  ].join('-');
}

const digest = (parts: string[]): Uint8Array => sha256(utf8fromStringLoose(JSON.stringify(parts)));

/** For a note or a template. */
export const newId = (random: Random): string => uuid(random.randomBytes(16), 4);

/** For a field, a date or a writer, which need only differ from their few neighbours. */
export const newShortId = (random: Random): string =>
  toBase64url(random.randomBytes(SHORT_ID_BYTES));

/** The same parts give the same id on every device. */
export const derivedId = (...parts: string[]): string => uuid(digest(parts), 8);

export const derivedShortId = (...parts: string[]): string =>
  toBase64url(digest(parts).subarray(0, SHORT_ID_BYTES));
