import type { Doc } from '../merge/doc';
import { settled, type Choice } from '../notes/conflicts';
import type { Vault } from '../vault/vault';

/** Settles a conflict that was read from `shown`. Resolves after the commit, or throws. */
export async function settle(vault: Vault, shown: Doc, choice: Choice<unknown>): Promise<void> {
  await vault.commit([shown.id], (author) => [settled(shown, choice, author, vault.doc(shown.id))]);
}
