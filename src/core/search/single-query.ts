/** One query, such as a command's, is not worth reading and indexing all the notes. */
import { EMPTY_CONTENT, type Note } from '../notes/note';
import { readAddress } from '../notes/read';
import { Corpus } from './corpus';
import type { Hit } from './hit';
import { addressText, forEachPassage } from './passages';
import { parseQuery, shortened } from './query';
import { Searcher, type SearchResult } from './searcher';
import { sieveOf } from './sieve';

/** Gives live notes, oldest first. It may leave out those whose doc, as JSON, is not wanted. */
export type NoteSource = (isWanted?: (json: string) => boolean) => Promise<readonly Note[]>;

const STRING = '"[^"\\\\]*(?:\\\\.[^"\\\\]*)*"';
const TITLES = new RegExp(`"title"\\s*:\\s*(${STRING})`, 'g');
const ADDRESSES = new RegExp(`"address"\\s*:\\s*(\\{(?:${STRING}|[^"{}])*\\})`, 'g');

const valuesIn = (json: string, property: RegExp): unknown[] =>
  Array.from(json.matchAll(property), (found): unknown => JSON.parse(found[1] as string));

/** Every title that the doc has had. */
const titlesIn = (json: string): string => valuesIn(json, TITLES).join(' ');

/** All that the doc has held, and each address as it is shown, since a match can span its parts. */
function textIn(json: string): string {
  const addresses = valuesIn(json, ADDRESSES).map((each) =>
    addressText({ address: readAddress(each) }),
  );
  // An escape stands for a gap, such as a line break.
  return [json.replace(/\\./g, ' '), ...addresses].join(' ');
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

const titleAlone = (note: Note): Note => ({ ...note, ...EMPTY_CONTENT, title: note.title });

/**
 * Prepares the query, and then answers as a `SearchIndex` of all the notes would. It tries the
 * notes whose title may match, then those that may match anywhere. Only guesses and partial
 * matches need the others.
 */
export function singleQuery(
  query: string,
  limit: number,
): (source: NoteSource) => Promise<SearchResult> {
  const words = parseQuery(shortened(query), false);
  const mayMatch = sieveOf(words);
  const sureHits = (notes: readonly Note[]): Hit[] => searcherOf(notes).sureHits(words, limit);
  // A \u escape can hide any letter.
  const wanting =
    (read: (json: string) => string) =>
    (json: string): boolean =>
      json.includes('\\u') || mayMatch(read(json));

  async function sifted(source: NoteSource): Promise<Hit[]> {
    const titled = (await source(wanting(titlesIn))).filter(({ title }) => mayMatch(title));
    // A title with every word outranks all other matches, so enough of those settle the answer.
    if (sureHits(titled.map(titleAlone)).length === limit) return sureHits(titled);
    return sureHits((await source(wanting(textIn))).filter((note) => mayMatch(textOf(note))));
  }

  return async (source) => {
    const hits = words.length > 0 ? await sifted(source) : [];
    return hits.length > 0
      ? { hits, partial: false }
      : searcherOf(await source()).search(query, limit);
  };
}
