/** One query, such as a command's, is not worth reading and indexing all the notes. */
import type { Note } from '../notes/note';
import { Corpus } from './corpus';
import { matchesOf } from './matching';
import { foldBeyondAscii, GAP } from './normalize';
import { forEachPassage } from './passages';
import { parseQuery, shortened, type QueryWord } from './query';
import { Searcher, type SearchResult } from './searcher';

/** Gives live notes, oldest first. It may leave out those whose doc, as JSON, is not wanted. */
export type NoteSource = (isWanted?: (json: string) => boolean) => Promise<readonly Note[]>;

/** As in text, or as JSON writes a line break or a tab. */
const ANY_GAP = `(?:${GAP}|\\\\[bfnrt])*`;
/** JSON hides letters behind escapes, and keeps apart the parts that an address joins. */
const NOT_AS_SEARCHED = /\\u|"address"\s*:\s*\{/;

/** Folded text that matches the word without a guess passes. None for what may be a name. */
function sieveFor(word: QueryWord): RegExp[] {
  const ways = new Set(matchesOf(new Corpus(), word, false).map(({ way }) => way));
  const clues = new Set(Array.from(ways).flatMap((way) => way.clues?.() ?? ''));
  if (word.minor || clues.has('')) return [];
  // Normalised words hold nothing that a regular expression would act on.
  return [new RegExp(Array.from(clues, (clue) => Array.from(clue).join(ANY_GAP)).join('|'), 'i')];
}

function textOf(note: Note): string {
  const texts: string[] = [];
  forEachPassage(note, (text) => texts.push(text));
  return texts.join(' ');
}

function searcherOf(notes: readonly Note[]): Searcher {
  const corpus = new Corpus();
  for (const note of notes) corpus.add(note);
  return new Searcher(corpus);
}

/**
 * Prepares the query, and then answers as a `SearchIndex` of all the notes would. The notes that
 * may match are tried first; only guesses and partial matches need the others.
 */
export function singleQuery(
  query: string,
  limit: number,
): (source: NoteSource) => Promise<SearchResult> {
  const words = parseQuery(shortened(query), false);
  const sieves = words.flatMap(sieveFor).sort((a, b) => a.source.length - b.source.length);
  const mayMatch = (text: string): boolean => {
    const folded = foldBeyondAscii(text);
    return sieves.every((sieve) => sieve.test(folded));
  };
  return async (source) => {
    if (sieves.length > 0) {
      const some = await source((json) => NOT_AS_SEARCHED.test(json) || mayMatch(json));
      const hits = searcherOf(some.filter((note) => mayMatch(textOf(note)))).sureHits(words, limit);
      if (hits.length > 0) return { hits, partial: false };
    }
    return searcherOf(await source()).search(query, limit);
  };
}
