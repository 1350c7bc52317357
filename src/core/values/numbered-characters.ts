/** A value as the characters that a person would read aloud, for "Show large". */
import { toLatinDigits, withoutDirectionMarks } from '../characters';

/** Combining marks, skin tones and the tags of a region's flag. */
const MARKS = String.raw`(?:\p{M}|\p{Emoji_Modifier}|[\u{e0020}-\u{e007f}])*`;
const FLAG = String.raw`\p{Regional_Indicator}{2}`;
const JOINED_EMOJI = String.raw`\u200d\p{Extended_Pictographic}`;
/** The parts of UAX #29 that these users' text needs. Hermes has no `Intl.Segmenter`. */
const CHARACTER = new RegExp(
  String.raw`\r\n|${FLAG}|[^]${MARKS}(?:${JOINED_EMOJI}${MARKS})*`,
  'gu',
);

export interface NumberedCharacter {
  /** From 1. Spaces count, as they do in a password. */
  readonly position: number;
  readonly char: string;
  /** Tells apart what looks alike, such as 0 and O. */
  readonly kind: 'digit' | 'capital' | 'letter' | 'space' | 'symbol';
}

function kindOf(char: string): NumberedCharacter['kind'] {
  if (/^\s/.test(char)) return 'space';
  if (/^\d$/.test(toLatinDigits(char))) return 'digit';
  if (char !== char.toLowerCase()) return 'capital';
  return /^\p{L}/u.test(char) ? 'letter' : 'symbol';
}

export const numberedCharacters = (value: string): NumberedCharacter[] =>
  (withoutDirectionMarks(value).match(CHARACTER) ?? []).map((char, index) => ({
    position: index + 1,
    char,
    kind: kindOf(char),
  }));
