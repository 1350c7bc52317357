import type { Doc } from '../merge/doc';
import type { Cipher } from '../ports';
import type { TableRow } from './moved-rows';
import type { StoredDoc } from './records';
import { SealedRows } from './sealed-rows';
import type { Vault } from './vault';

/** Merges a set-aside database's rows into the vault. Resolves with how many records changed. */
export async function bringBack(
  vault: Vault,
  rows: readonly TableRow[],
  cipher: Cipher,
): Promise<number> {
  const sealed = new SealedRows(cipher, vault.random);
  const docs: Doc[] = [];
  for (const row of rows) {
    const stored = row.table === 'records' && (await sealed.open<StoredDoc>('records', row));
    if (stored) docs.push(stored.doc);
  }
  await vault.loadAll();
  return (await vault.commit([], () => docs)).length;
}
