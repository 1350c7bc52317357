/** The outer JSON of a vault file: its header and its ciphertext. See docs/vault-format.md. */
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import type { Bytes, Cryptography } from '../ports';
import { VaultFileError } from './file-error';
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
/** Also checked when sealing, so that whatever the app wrote opens again. */
const FILE_LIMIT = 100 * 1024 * 1024;

export interface Envelope extends KeyRecipe {
  readonly keyCheck: string;
  readonly iv: Bytes;
  readonly ciphertext: Bytes;
}

const associatedData = ({ salt, iterations, generation }: KeyRecipe): Bytes =>
  utf8fromStringLoose(JSON.stringify([VERSION, salt, iterations, generation]));

function binary(value: unknown, length?: number): Bytes {
  const bytes = fromBase64(value as string);
  if (length !== undefined && bytes.length !== length) throw new VaultFileError('damaged');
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
    return {
      salt: file.salt as string,
      iterations,
      generation: whole(file.generation),
      keyCheck: toBase64(binary(file.keyCheck, KEY_CHECK_BYTES)),
      iv: binary(file.iv, IV_BYTES),
      ciphertext: binary(file.ciphertext),
    };
  } catch (error) {
    throw error instanceof VaultFileError ? error : new VaultFileError('damaged');
  }
}

export async function decrypt(
  envelope: Envelope,
  key: VaultKey,
  cryptography: Cryptography,
): Promise<Bytes> {
  const cipher = await cryptography.cipher(fromBase64(key.key));
  try {
    return await cipher.decrypt(envelope.iv, envelope.ciphertext, associatedData(envelope));
  } catch {
    const isItsKey = envelope.keyCheck === (await keyCheckOf(key, cryptography));
    throw new VaultFileError(isItsKey ? 'damaged' : 'wrong-passphrase');
  }
}

export async function encrypt(
  plaintext: Bytes,
  key: VaultKey,
  cryptography: Cryptography,
): Promise<Bytes> {
  const iv = cryptography.randomBytes(IV_BYTES);
  const cipher = await cryptography.cipher(fromBase64(key.key));
  const text = JSON.stringify({
    version: VERSION,
    salt: key.salt,
    iterations: key.iterations,
    generation: key.generation,
    keyCheck: await keyCheckOf(key, cryptography),
    iv: toBase64(iv),
    ciphertext: toBase64(await cipher.encrypt(iv, plaintext, associatedData(key))),
  });
  if (text.length > FILE_LIMIT) throw new VaultFileError('too-large');
  return utf8fromStringLoose(text);
}
