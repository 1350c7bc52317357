/** Opens one vault.enc from Drive and merges it into the vault. */
import { dequal } from 'dequal';
import type { Doc } from '../merge/doc';
import { isObject } from '../merge/shape';
import type { Cryptography } from '../ports';
import { forEachInSlices } from '../slices';
import { decrypt, type Envelope } from '../vault/envelope';
import { VaultFileError } from '../vault/file-error';
import { unpack } from '../vault/packed-json';
import { readSnapshot } from '../vault/snapshot';
import type { Vault } from '../vault/vault';
import { keyCheckOf, type VaultKey } from '../vault/vault-key';

export interface BackupContent {
  readonly docs: readonly Doc[];
  /** Its own key and the earlier ones that it carries. */
  readonly keys: readonly VaultKey[];
}

/** 16 and 32 bytes, in base64. */
const SALT = /^[\w+/]{22}==$/;
const KEY = /^[\w+/]{43}=$/;

const isKey = (key: unknown): key is VaultKey =>
  isObject(key) &&
  SALT.test(String(key.salt)) &&
  KEY.test(String(key.key)) &&
  Number.isSafeInteger(key.iterations) &&
  Number.isSafeInteger(key.generation);

/** Either sign is enough, so that damage to the other is not taken for a new passphrase. */
export async function keyFor(
  envelope: Envelope,
  keys: readonly VaultKey[],
  cryptography: Cryptography,
): Promise<VaultKey | undefined> {
  const named = keys.find((key) => key.salt === envelope.salt);
  if (named) return named;
  const checks = await Promise.all(keys.map((key) => keyCheckOf(key, cryptography)));
  return keys[checks.indexOf(envelope.keyCheck)];
}

export async function openBackup(
  envelope: Envelope,
  key: VaultKey,
  vault: Vault,
  cryptography: Cryptography,
): Promise<BackupContent> {
  const { clock } = vault;
  const json = await unpack(await decrypt(envelope, key, { clock, cryptography }), clock, 'merge');
  const docs = await readSnapshot(json, { clock, find: vault.doc, trustMerge: true });
  const earlier = (json as { earlierKeys?: unknown }).earlierKeys ?? [];
  if (!Array.isArray(earlier) || !earlier.every(isKey)) throw new VaultFileError('damaged');
  return { docs, keys: [key, ...earlier] };
}

/** Resolves with the vault's docs if they are now exactly these, and with undefined otherwise. */
export async function mergeBackup(docs: readonly Doc[], vault: Vault): Promise<Doc[] | undefined> {
  // Compared outside the commit, so that a save need not wait for it.
  const theirs = new Map<string, Doc>();
  const news: Doc[] = [];
  await forEachInSlices(vault.clock, docs, (doc) => {
    const local = vault.doc(doc.id);
    const isKnown = local && dequal(local, doc);
    theirs.set(doc.id, isKnown ? local : doc);
    if (!isKnown) news.push(doc);
  });
  if (news.length > 0) await vault.commit([], () => news, { origin: 'sync' });

  const ours = vault.docs();
  let same = ours.length === theirs.size;
  await forEachInSlices(vault.clock, ours, (doc) => (same &&= dequal(doc, theirs.get(doc.id))));
  return same ? ours : undefined;
}
