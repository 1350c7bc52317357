/** The outer JSON of a vault file: its header and its ciphertext. See docs/vault-format.md. */
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import type { Bytes, Cryptography } from '../ports';
import { forEachInSlices } from '../slices';
import { VaultFileError } from './file-error';
import { joined, type Pausing } from './gzip-blocks';
import {
  ITERATIONS,
  KEY_CHECK_BYTES,
  keyCheckOf,
  SALT_BYTES,
  type KeyRecipe,
  type VaultKey,
} from './vault-key';

const VERSION = 1;
const MOST_ITERATIONS = 10_000_000;
const IV_BYTES = 12;
/** A multiple of both 3 and 4, so that base64 can be made and read a piece at a time. */
const PIECE = 48_000;
/** Also checked when sealing, so that whatever the app wrote opens again. */
const FILE_LIMIT = 100 * 1024 * 1024;

export interface Envelope extends KeyRecipe {
  readonly keyCheck: string;
  readonly iv: Bytes;
  /** Still base64. */
  readonly ciphertext: string;
}

export interface VaultFileParts {
  clock: Pausing;
  cryptography: Cryptography;
}

const associatedData = ({ salt, iterations, generation }: KeyRecipe): Bytes =>
  utf8fromStringLoose(JSON.stringify([VERSION, salt, iterations, generation]));

function binary(value: unknown, length: number): Bytes {
  const bytes = fromBase64(value as string);
  if (bytes.length !== length) throw new VaultFileError('damaged');
  return bytes;
}

function whole(value: unknown): number {
  if (!Number.isSafeInteger(value) || Number(value) < 0) throw new VaultFileError('damaged');
  return Number(value);
}

export function readEnvelope(bytes: Uint8Array): Envelope {
  if (bytes.length > FILE_LIMIT) throw new VaultFileError('too-large');
  try {
    const file = JSON.parse(utf8toString(bytes).trimStart()) as Record<string, unknown>;
    if (whole(file.version) > VERSION) throw new VaultFileError('newer-version');
    if (file.version !== VERSION) throw new VaultFileError('damaged');
    const iterations = whole(file.iterations);
    if (iterations < ITERATIONS || iterations > MOST_ITERATIONS) {
      throw new VaultFileError('iterations');
    }
    binary(file.salt, SALT_BYTES);
    if (typeof file.ciphertext !== 'string') throw new VaultFileError('damaged');
    return {
      salt: file.salt as string,
      iterations,
      generation: whole(file.generation),
      keyCheck: toBase64(binary(file.keyCheck, KEY_CHECK_BYTES)),
      iv: binary(file.iv, IV_BYTES),
      ciphertext: file.ciphertext,
    };
  } catch (error) {
    throw error instanceof VaultFileError ? error : new VaultFileError('damaged');
  }
}

function* starts(length: number): Generator<number> {
  for (let at = 0; at < length; at += PIECE) yield at;
}

export async function decrypt(
  envelope: Envelope,
  key: VaultKey,
  { clock, cryptography }: VaultFileParts,
): Promise<Bytes> {
  const cipher = await cryptography.cipher(fromBase64(key.key));
  const { iv, ciphertext } = envelope;
  try {
    const pieces: Uint8Array[] = [];
    await forEachInSlices(clock, starts(ciphertext.length), (at) =>
      pieces.push(fromBase64(ciphertext.slice(at, at + PIECE))),
    );
    return await cipher.decrypt(iv, joined(pieces), associatedData(envelope));
  } catch {
    const isItsKey = envelope.keyCheck === (await keyCheckOf(key, cryptography));
    throw new VaultFileError(isItsKey ? 'damaged' : 'wrong-passphrase');
  }
}

export async function encrypt(
  plaintext: Bytes,
  key: VaultKey,
  { clock, cryptography }: VaultFileParts,
): Promise<Bytes> {
  const iv = cryptography.randomBytes(IV_BYTES);
  const cipher = await cryptography.cipher(fromBase64(key.key));
  const sealed = await cipher.encrypt(iv, plaintext, associatedData(key));
  const empty = utf8fromStringLoose(
    JSON.stringify({
      version: VERSION,
      salt: key.salt,
      iterations: key.iterations,
      generation: key.generation,
      keyCheck: await keyCheckOf(key, cryptography),
      iv: toBase64(iv),
      ciphertext: '',
    }),
  );
  // The ciphertext goes between the last two quotes.
  const pieces = [empty.subarray(0, -2)];
  await forEachInSlices(clock, starts(sealed.length), (at) =>
    pieces.push(utf8fromStringLoose(toBase64(sealed.subarray(at, at + PIECE)))),
  );
  const file = joined([...pieces, empty.subarray(-2)]);
  if (file.length > FILE_LIMIT) throw new VaultFileError('too-large');
  return file;
}
