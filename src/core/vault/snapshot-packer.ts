import type { Doc } from '../merge/doc';
import type { Bytes } from '../ports';
import { batches } from '../slices';
import type { Pausing } from './gzip-blocks';
import { pack, packItems, type PackedItems } from './packed-json';
import { recordLists } from './snapshot';
import type { VaultKey } from './vault-key';

const DOCS_PER_GROUP = 50;

interface Group {
  readonly docs: readonly Doc[];
  readonly lists: ReadonlyMap<string, PackedItems>;
}

/** `merge` comes before the records, so that sync can stop reading there. */
const listsOf = (docs: readonly Doc[]): [string, Iterable<unknown>][] =>
  Object.entries({ merge: docs, ...recordLists(docs) });

/** Gzips snapshots of one vault, packing again only the groups of docs that have changed. */
export class SnapshotPacker {
  private groups: Group[] = [];

  constructor(private readonly clock: Pausing) {}

  async pack(docs: readonly Doc[], earlierKeys: readonly VaultKey[]): Promise<Bytes> {
    const groups: Group[] = [];
    for (const batch of batches(docs, DOCS_PER_GROUP)) {
      groups.push(await this.groupOf(batch, this.groups[groups.length]));
    }
    this.groups = groups;
    const lists = new Map<string, PackedItems[]>();
    const keys = await packItems(earlierKeys, this.clock);
    if (keys) lists.set('earlierKeys', [keys]);
    for (const [name] of listsOf([])) {
      const parts = groups.map((group) => group.lists.get(name));
      lists.set(name, parts);
    }
    return pack(lists, this.clock);
  }

  private async groupOf(docs: readonly Doc[], before: Group | undefined): Promise<Group> {
    const isSame = (doc: Doc, index: number): boolean => doc === before?.docs[index];
    if (before?.docs.length === docs.length && docs.every(isSame)) return before;
    const lists = new Map<string, PackedItems>();
    for (const [name, items] of listsOf(docs)) lists.set(name, await packItems(items, this.clock));
    // Each list is too short to reach a pause of its own.
    await this.clock.pause();
    return { docs, lists };
  }
}
