/** Tags are compared as search compares words, so case and spacing make no second tag. */
import { withoutDirectionMarks } from '../characters';
import { normalize } from '../search/normalize';
import { update } from '../vault/edits';
import type { Vault } from '../vault/vault';
import type { NoteSummary } from './summary';

export interface TagCount {
  readonly name: string;
  readonly count: number;
}

const tidy = (typed: string): string =>
  withoutDirectionMarks(typed)
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(/^[ #]+/, '')
    .trim();

const keyOf = (name: string): string => normalize(tidy(name)).replaceAll(' ', '') || tidy(name);

export function hasTag({ tags }: Pick<NoteSummary, 'tags'>, name: string): boolean {
  const key = keyOf(name);
  return tags.some((tag) => tag === name || keyOf(tag) === key);
}

/**
 * The live notes' tags, most used first. Two devices may spell one tag differently; it is listed
 * once, in its commonest spelling.
 */
export function listTags(summaries: Iterable<Pick<NoteSummary, 'tags' | 'trashedAt'>>): TagCount[] {
  const spellings = new Map<string, { key: string; uses: number }>();
  const counts = new Map<string, number>();
  for (const { tags, trashedAt } of summaries) {
    if (trashedAt !== null) continue;
    const keys = tags.map((name) => {
      const { key, uses } = spellings.get(name) ?? { key: keyOf(name), uses: 0 };
      spellings.set(name, { key, uses: uses + 1 });
      return key;
    });
    for (const key of new Set(keys)) counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  const listed = new Set<string>();
  return [...spellings]
    .sort(([nameA, a], [nameB, b]) => b.uses - a.uses || (nameA < nameB ? -1 : 1))
    .filter(([, { key }]) => !listed.has(key) && listed.add(key))
    .map(([name, { key }]) => ({ name, count: counts.get(key) ?? 0 }))
    .sort((a, b) => b.count - a.count);
}

/** What to store for a typed tag: a known tag's spelling if it is one. Null if it is blank. */
export function cleanTag(typed: string, known: readonly string[]): string | null {
  const name = tidy(typed);
  return name === '' ? null : (known.find((tag) => keyOf(tag) === keyOf(name)) ?? name);
}

const knownTags = (vault: Vault): string[] =>
  listTags(vault.summaries.values()).map(({ name }) => name);

const without = (tags: readonly string[], name: string): string[] =>
  tags.filter((tag) => keyOf(tag) !== keyOf(name));

export async function addTag(vault: Vault, ids: readonly string[], typed: string): Promise<void> {
  const name = cleanTag(typed, knownTags(vault));
  if (name === null) return;
  await update(vault, ids, (note) =>
    hasTag(note, name) ? note : { ...note, tags: [...note.tags, name] },
  );
}

export const removeTag = (vault: Vault, ids: readonly string[], name: string): Promise<void> =>
  update(vault, ids, (note) => ({ ...note, tags: without(note.tags, name) }));

/**
 * Renaming to a tag that exists merges the two. Resolves with the new name, or null for a blank
 * one. Notes in the trash keep the old name, because an edit would bring them back.
 */
export async function renameTag(vault: Vault, from: string, typed: string): Promise<string | null> {
  const to = cleanTag(typed, without(knownTags(vault), from));
  if (to === null) return null;
  const ids = [...vault.summaries.values()].filter((it) => hasTag(it, from)).map(({ id }) => id);
  await update(vault, ids, (note) =>
    hasTag(note, from) ? { ...note, tags: [...without(without(note.tags, from), to), to] } : note,
  );
  return to;
}
