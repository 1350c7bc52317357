/** The shapes that a match can take. Each finds its notes in a tier, and its place in a text. */
import { FUNCTION_WORDS } from './morphology';
import { originalRange, type Range } from './normalize';
import type { NoteSet } from './note-set';
import type { SavedWords } from './saved-words';
import { JOINER } from './synonyms';
import type { Tier } from './tier';

export interface Pattern {
  mark(notes: NoteSet): void;
  /** Where it stands in `text`, whose form in the tier is `normalized`. */
  find(text: string, normalized: string): Range | null;
}

function locate(needle: string, text: string, normalized: string): Range | null {
  const start = normalized.indexOf(needle);
  return start < 0 ? null : originalRange(text, normalized, { start, end: start + needle.length });
}

/** Any of these whole words. With `part`, only that much of the word is highlighted. */
export function anyWord(tier: Tier, words: readonly string[], part?: string): Pattern[] {
  if (words.length === 0) return [];
  return [
    {
      mark: (notes) => words.forEach((word) => tier.markWord(word, notes)),
      find(text, normalized) {
        const word = normalized.split(' ').find((each) => words.includes(each));
        if (word === undefined) return null;
        const start = normalized.indexOf(` ${word} `) + 1 + word.indexOf(part ?? word);
        return originalRange(text, normalized, { start, end: start + (part ?? word).length });
      },
    },
  ];
}

/** Neighbouring words, each one of its choices. Function words may stand between them. */
function phrase(tier: Tier, choices: readonly (readonly string[])[]): Pattern {
  const wordsIn = (normalized: string): string | undefined => {
    const words = normalized.split(' ');
    for (let first = 1; first < words.length; first++) {
      for (let at = first, matched = 0; at < words.length; at++) {
        const word = words[at] as string;
        if (choices[matched]?.includes(word)) matched++;
        else if (matched === 0 || !FUNCTION_WORDS.has(word)) break;
        if (matched === choices.length) return ` ${words.slice(first, at + 1).join(' ')} `;
      }
    }
    return undefined;
  };
  // The first word of a label is often "number" or "date"; a later one is rarer.
  const [opening = [], following = []] = choices;
  const accepts = (normalized: string): boolean =>
    opening.some((word) => normalized.includes(word)) && wordsIn(normalized) !== undefined;
  return {
    mark: (notes) => following.forEach((word) => tier.markTextsWith(word, notes, accepts)),
    find(text, normalized) {
      const words = wordsIn(normalized);
      return words === undefined ? null : locate(words, text, normalized);
    },
  };
}

/** Looks the vocabulary's keys up among the saved words once, for use in every tier. */
export function anyTerm(
  saved: SavedWords,
  keys: readonly string[],
  loosely: boolean,
): (tier: Tier) => Pattern[] {
  const words: string[] = [];
  const phrases: (readonly string[])[][] = [];
  for (const key of keys) {
    const firstEnd = key.indexOf(JOINER);
    if (firstEnd < 0) words.push(...saved.formsOf(key, loosely));
    else if (saved.formsOf(key.slice(0, firstEnd), true).length > 0) {
      const choices = key.split(JOINER).map((word) => saved.formsOf(word, true));
      if (choices.every((forms) => forms.length > 0)) phrases.push(choices);
    }
  }
  return (tier) => {
    const inTier = (word: string): boolean => tier.has(word);
    const patterns = anyWord(tier, words.filter(inTier));
    for (const choices of phrases) {
      if (choices.every((forms) => forms.some(inTier))) patterns.push(phrase(tier, choices));
    }
    return patterns;
  };
}

const MOST_SPLITS = 16;

/** `typed` saved with gaps in it, from the start of a word: "wifi" in "Wi-Fi". */
export function spacedOut(tier: Tier, typed: string): Pattern[] {
  const needles: string[] = [];
  const split = (head: string, rest: string): void => {
    for (let cut = rest.length - 1; cut > 0 && needles.length < MOST_SPLITS; cut--) {
      if (!tier.has(rest.slice(0, cut))) continue;
      const spaced = `${head}${rest.slice(0, cut)} `;
      needles.push(spaced + rest.slice(cut));
      split(spaced, rest.slice(cut));
    }
  };
  split(' ', typed);
  return needles.map((needle) => ({
    mark: (notes) =>
      void tier.markTextsWith(needle.slice(1, needle.indexOf(' ', 1)), notes, (normalized) =>
        normalized.includes(needle),
      ),
    find: (text, normalized) => locate(needle, text, normalized),
  }));
}

const INTERNATIONAL = /^(?:00)?[1-9]\d{9,13}$/;
const COUNTRY_CODE_LENGTHS = [1, 2, 3];

/** A local phone number in its international form, and the other way round. */
export function otherPhoneForm(tier: Tier, digits: string): Pattern[] {
  const bare = digits.replace(/^0+/, '');
  const patterns: Pattern[] = [];
  if (bare !== digits && bare.length >= 2) {
    const isInternational = (word: string): boolean =>
      INTERNATIONAL.test(word) && word.replace(/^00/, '').indexOf(bare) <= 3;
    patterns.push(...anyWord(tier, tier.wordsContaining(bare).filter(isInternational), bare));
  }
  if (INTERNATIONAL.test(digits)) {
    const local = COUNTRY_CODE_LENGTHS.flatMap((cut) => [bare.slice(cut), `0${bare.slice(cut)}`]);
    patterns.push(
      ...anyWord(
        tier,
        local.filter((word) => tier.has(word)),
      ),
    );
  }
  return patterns;
}

export const literal = (tier: Tier, typed: string): Pattern => ({
  mark: (notes) => tier.markLiteral(typed, notes),
  find(text) {
    const start = text.indexOf(typed);
    return start < 0 ? null : { start, end: start + typed.length };
  },
});
