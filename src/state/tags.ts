import { TagCounts } from '../core/notes/tags';
import type { Vault } from '../core/vault/vault';
import { useRevision } from './notes';
import { useServices } from './services';

const kept = new WeakMap<Vault, TagCounts>();

function follow(vault: Vault): TagCounts {
  const counts = new TagCounts(vault.summaries.values());
  const counted = new Map(vault.summaries);
  vault.subscribe(({ ids }) => {
    for (const id of ids) {
      const summary = vault.summaries.get(id);
      counts.replace(counted.get(id), summary);
      if (summary) counted.set(id, summary);
      else counted.delete(id);
    }
  });
  kept.set(vault, counts);
  return counts;
}

/** Counted once per vault, then kept up to date. `list()` is what `TagFilter` takes. */
export function useTags(): TagCounts {
  const { vault } = useServices();
  useRevision();
  return kept.get(vault) ?? follow(vault);
}
