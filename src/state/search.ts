import { useEffect, useSyncExternalStore } from 'react';
import type { Vault } from '../core/vault/vault';
import { LiveSearch, type Findings } from './live-search';
import { useAllLoaded } from './notes';
import { useServices, type Services } from './services';

/** An index holds the notes' text, so it must not outlive its vault. */
const searches = new WeakMap<Vault, LiveSearch>();

function searchOf({ vault, view }: Services): LiveSearch {
  const search = searches.get(vault) ?? new LiveSearch(vault, view);
  searches.set(vault, search);
  return search;
}

function useLiveSearch(wanted: boolean): LiveSearch {
  const search = searchOf(useServices());
  useEffect(() => {
    if (wanted) void search.start();
  }, [search, wanted]);
  return search;
}

/** Builds the index in the background, once every note is open. */
export function useSearchPreparation(): void {
  useLiveSearch(useAllLoaded());
}

/** Builds the index now, if that has not begun. */
export function useFindings(): [Findings, retry: () => void] {
  const search = useLiveSearch(true);
  return [useSyncExternalStore(search.subscribe, () => search.findings), () => void search.start()];
}
