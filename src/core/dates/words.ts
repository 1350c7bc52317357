/** Splits a typed date into its numbers, its month name and its era. */
import { toLatinDigits, withoutDirectionMarks } from '../characters';
import type { Calendar } from './calendar';
import names from './names.json';

export interface DateWords {
  /** As typed, so that their lengths are known. */
  readonly numbers: readonly string[];
  readonly month: number | null;
  /** Set when a month name or an era says so. */
  readonly calendar: Calendar | null;
}

interface Meaning {
  readonly month?: number;
  readonly calendar?: Calendar;
}

const TIME =
  /(?:t|[\s,،]+(?:at\s+)?)\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?\s*(?:[ap]\.?m\.?|[صم])?\s*(?:z|utc|gmt)?\s*(?:[+-]\d\d?(?::?\d\d)?)?$/;
const SEPARATORS = /[\s,،.٫/\\\u2010-\u2015-]+/;

/** Without case, vowel marks, apostrophes, or the letter forms that people type either way. */
const plain = (text: string): string =>
  toLatinDigits(withoutDirectionMarks(text))
    .toLowerCase()
    .replace(/[\u064b-\u0655\u0640'’ʻʿ]/g, '')
    .replace(/[أإآ]/g, 'ا')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي')
    .trim();

const split = (text: string): string[] =>
  text
    .replace(/\d+/g, ' $& ')
    .split(SEPARATORS)
    .filter((word) => word !== '');

const LONGEST_NAME = 3;
let meanings: Map<string, Meaning> | undefined;

function readNames(): Map<string, Meaning> {
  const all = new Map<string, Meaning>();
  const add = (spellings: readonly string[], meaning: Meaning): void => {
    for (const spelling of spellings) all.set(split(plain(spelling)).join(''), meaning);
  };
  for (const calendar of ['gregorian', 'hijri'] as const) {
    add(names.eraWords[calendar], { calendar });
    names[calendar].forEach(({ en, ar, short, also }, index) =>
      add([en, ar, short, ...also], { calendar, month: index + 1 }),
    );
  }
  for (const { en, ar, short } of names.weekdays) add([en, ar, short.en], {});
  add(names.fillerWords, {});
  return all;
}

/** The longest name that the words start with, and how many words it takes. */
function nameAt(words: readonly string[]): [Meaning, number] | null {
  meanings ??= readNames();
  for (let length = Math.min(LONGEST_NAME, words.length); length > 0; length--) {
    const meaning = meanings.get(words.slice(0, length).join(''));
    if (meaning) return [meaning, length];
  }
  return null;
}

/** Null when the text holds anything else, two months, or both calendars. */
export function dateWords(text: string): DateWords | null {
  const words = split(plain(text).replace(TIME, ''));
  const numbers: string[] = [];
  let month: number | null = null;
  let calendar: Calendar | null = null;
  while (words.length > 0) {
    if (/^\d+$/.test(words[0] ?? '')) {
      numbers.push(...words.splice(0, 1));
      continue;
    }
    const found = nameAt(words);
    if (!found) return null;
    const [name, length] = found;
    if ((month && name.month) || (calendar && name.calendar && calendar !== name.calendar)) {
      return null;
    }
    month ??= name.month ?? null;
    calendar ??= name.calendar ?? null;
    words.splice(0, length);
  }
  return { numbers, month, calendar };
}
