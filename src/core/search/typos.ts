import type { WordList } from './word-list';

const SHORTEST_WORD = 4;
const SHORTEST_START = 5;

/** One letter added, dropped, changed, or swapped with its neighbour. */
function isOneSlipFrom(typed: string, word: string, unfinished: boolean): boolean {
  let same = 0;
  while (same < typed.length && typed[same] === word[same]) same++;
  const continues = (inTyped: number, inWord: number): boolean =>
    (unfinished || typed.length - inTyped === word.length - inWord) &&
    word.startsWith(typed.slice(same + inTyped), same + inWord);
  return (
    continues(1, 1) ||
    continues(1, 0) ||
    continues(0, 1) ||
    (typed[same] === word[same + 1] && typed[same + 1] === word[same] && continues(2, 2))
  );
}

/** The words that `typed` may be a slip for; with `unfinished`, also the start of. */
export function corrections(typed: string, words: WordList, unfinished: boolean): string[] {
  if (typed.length < SHORTEST_WORD) return [];
  const open = unfinished && typed.length >= SHORTEST_START;
  // One slip leaves the start or the end whole. The letter between them allows for a swap.
  const middle = typed.length >> 1;
  return words
    .containing(` ${typed.slice(0, middle)}`)
    .concat(words.containing(typed.slice(middle + 1) + (open ? '' : ' ')))
    .filter(
      (word) =>
        (open || Math.abs(word.length - typed.length) < 2) && isOneSlipFrom(typed, word, open),
    );
}
