/** A value as the characters that a person would read aloud, for "Show large". */
import { toLatinDigits, withoutDirectionMarks } from '../characters';

/** Latin and Arabic combining marks, keycaps, variation selectors, skin tones and flag tags. */
const MARKS = String.raw`[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06dc\u06df-\u06e4\u20d0-\u20ff\ufe00-\ufe0f\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]*`;
const FLAG = String.raw`[\u{1f1e6}-\u{1f1ff}]{2}`;
const JOINED_EMOJI = String.raw`\u200d[\u2190-\u2bff\u{1f000}-\u{1faff}]`;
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
  return char !== char.toUpperCase() || /^[\u0621-\u064a\u0671-\u06d3]/.test(char)
    ? 'letter'
    : 'symbol';
}

export const numberedCharacters = (value: string): NumberedCharacter[] =>
  (withoutDirectionMarks(value).match(CHARACTER) ?? []).map((char, index) => ({
    position: index + 1,
    char,
    kind: kindOf(char),
  }));
