/** Tells text that cannot match a query, far more cheaply than indexing it would. */
import { remembering } from './collections';
import { Corpus } from './corpus';
import { matchesOf } from './matching';
import { wordsLike } from './names';
import { foldBeyondAscii, GAP } from './normalize';
import type { QueryWord } from './query';
import { spellingTest } from './saved-words';

const REMEMBERED_WORDS = 10_000;

/** Takes folded text. */
type Sieve = (folded: string) => boolean;

function spellingsSieve(name: string): Sieve {
  const isSpelling = spellingTest(name);
  if (!isSpelling) return () => false;
  const passes = remembering(REMEMBERED_WORDS, (word) => isSpelling(word.toLowerCase()));
  const candidates = wordsLike(name);
  return (folded) => folded.match(candidates)?.some(passes) ?? false;
}

function sieveFor(word: QueryWord): Sieve {
  const ways = Array.from(new Set(matchesOf(new Corpus(), word).sure.map(({ way }) => way)));
  const clues = new Set(ways.flatMap((way) => way.clues?.() ?? []));
  // Normalised words hold nothing that a regular expression would act on.
  const anyClue = new RegExp(
    Array.from(clues, (clue) => Array.from(clue).join(`${GAP}*`)).join('|'),
    'i',
  );
  const asName = ways.some(({ reason }) => reason === 'name') && spellingsSieve(word.word);
  return (folded) => anyClue.test(folded) || (asName && asName(folded));
}

/** Text that matches every word without a guess passes. */
export function sieveOf(words: readonly QueryWord[]): (text: string) => boolean {
  // A number is the quickest to look for, and the likeliest to be missing.
  const sieves = words
    .filter(({ minor }) => !minor)
    .sort((a, b) => Number(b.word < 'a') - Number(a.word < 'a'))
    .map(sieveFor);
  return (text) => {
    const folded = foldBeyondAscii(text);
    return sieves.every((sieve) => sieve(folded));
  };
}
