import { once, remembering } from './collections';
import {
  closeForms,
  formsAfterPreposition,
  FUNCTION_WORDS,
  longerForms,
  looseForms,
  withoutArticle,
} from './morphology';
import { foldLetters } from './normalize';
import { NAME_GROUPS, WORD_GROUPS } from './vocabulary/groups';
import { WordList } from './word-list';

const SEPARATOR = ' | ';
/** Joins the words of a phrase in its key. */
export const JOINER = '_';

/** A term's key: its normalised words without articles and function words. */
function keyOf(term: string): string {
  if (!term.includes(' ')) return withoutArticle(term);
  const words = term.split(' ');
  const content = words.filter((word) => !FUNCTION_WORDS.has(word));
  // "check in" is not "check".
  return (content.length > 1 ? content : words).map(withoutArticle).join(JOINER);
}

/** Read at the first search. */
const vocabulary = once(() => {
  const lines = foldLetters(WORD_GROUPS.concat(NAME_GROUPS).join('\n')).split('\n');
  // Most terms are in one group only, and are spared an array.
  const groupsByKey = new Map<string, number | number[]>();
  const words = new WordList();
  const phrases = new Map<string, string>();
  const groups = lines.map((line, group) => {
    const keys = line.split(SEPARATOR).map(keyOf);
    for (let at = 0; at < keys.length; at++) {
      const key = keys[at] as string;
      const others = groupsByKey.get(key);
      groupsByKey.set(key, others === undefined ? group : [group].concat(others));
      if (others !== undefined) continue;
      const firstEnd = key.indexOf(JOINER);
      if (firstEnd < 0) words.add(key);
      else {
        const first = key.slice(0, firstEnd);
        phrases.set(first, `${key} ${phrases.get(first) ?? ''}`);
      }
    }
    return keys;
  });
  return { groups, groupsByKey, words, phrases };
});

const groupsOf = (key: string): number[] => [vocabulary().groupsByKey.get(key) ?? []].flat();

export const vocabularyWords = (): WordList => vocabulary().words;

const isKnown = (key: string): boolean => vocabulary().groupsByKey.has(key);

/** Every term that shares a group with one of the keys. Groups do not chain. */
export function synonymsOf(keys: readonly string[]): string[] {
  const { groups } = vocabulary();
  const synonyms = new Set<string>();
  for (const key of keys) {
    groupsOf(key).forEach((id) => groups[id]?.forEach((term) => synonyms.add(term)));
  }
  return Array.from(synonyms);
}

export interface Reading {
  /** What the word surely is. A word that the vocabulary lacks may be any of its forms. */
  readonly sure: readonly string[];
  readonly possible: readonly string[];
  readonly known: boolean;
  /** Known, and not as a person's name. */
  readonly ordinary: boolean;
}

export const readingOf = remembering(5000, (word): Reading => {
  const close = closeForms(word);
  const known = close.find(isKnown);
  const possible = close.concat(looseForms(word), known ? [] : formsAfterPreposition(word));
  const groups = known === undefined ? [] : groupsOf(known);
  return {
    sure: known === undefined ? possible : close,
    possible,
    known: known !== undefined,
    ordinary: groups.length > 0 && groups.every((group) => group < WORD_GROUPS.length),
  };
});

/** Known words with the same stem: "approved" gives "approve" and "approval". */
export const relativesOf = (word: string): string[] =>
  readingOf(word)
    .possible.flatMap((form) => [form, ...longerForms(form)])
    .filter(isKnown);

const MOST_COMPLETIONS = 24;

/** Known words that begin with this one, shortest first. */
export const completionsOf = (start: string): string[] =>
  vocabulary()
    .words.containing(` ${start}`)
    .sort((a, b) => a.length - b.length)
    .slice(0, MOST_COMPLETIONS);

export const phrasesStartingWith = remembering(200, (word): string[][] =>
  Array.from(new Set(readingOf(word).possible))
    .flatMap((form) => vocabulary().phrases.get(form)?.trimEnd().split(' ') ?? [])
    .map((key) => key.split(JOINER)),
);
