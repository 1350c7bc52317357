/** vault.enc, which is also the encrypted backup. Failures reject with a `VaultFileError`. */
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { Doc } from '../merge/doc';
import type { Bytes } from '../ports';
import { decrypt, encrypt, readEnvelope, type VaultFileParts } from './envelope';
import { unpack } from './packed-json';
import { readSnapshot, type ReadOptions } from './snapshot';
import { SnapshotPacker } from './snapshot-packer';
import { deriveKey, newKey } from './vault-key';

const GLANCE_BYTES = 1024;

/** By a glance at both ends, so that a damaged vault file is still told from other JSON. */
export function isVaultFile(bytes: Uint8Array): boolean {
  const start = utf8toStringLoose(bytes.subarray(0, GLANCE_BYTES));
  const ends = start + utf8toStringLoose(bytes.subarray(-GLANCE_BYTES));
  // Only a flat object: other apps' encrypted exports nest keys of the same names.
  return (
    /^\s*\{[^{[]*$/.test(start) &&
    ['keyCheck', 'ciphertext'].some((key) => new RegExp(`"${key}"\\s*:`).test(ends))
  );
}

/** An export: under a key of its own, and with no earlier keys. */
export async function sealVaultFile(
  docs: readonly Doc[],
  passphrase: string,
  parts: VaultFileParts,
): Promise<Bytes> {
  const key = await newKey(passphrase, 1, parts.cryptography);
  return encrypt(await new SnapshotPacker(parts.clock).pack(docs, []), key, parts);
}

/** The docs to merge. See `readSnapshot` for the options. */
export async function openVaultFile(
  bytes: Uint8Array,
  passphrase: string,
  options: VaultFileParts & ReadOptions,
): Promise<Doc[]> {
  const { clock, cryptography, trustMerge } = options;
  const envelope = readEnvelope(bytes);
  const key = await deriveKey(passphrase, envelope, cryptography);
  const packed = await decrypt(envelope, key, options);
  return readSnapshot(await unpack(packed, clock, trustMerge ? 'merge' : undefined), options);
}
