const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Unicode's Bidi_Control characters (UAX #9). */
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Arabic-Indic and Persian digits become 0-9. Both blocks start at a multiple of 16. */
export const toLatinDigits = (text: string): string =>
  text.replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));

export const withoutDirectionMarks = (text: string): string => text.replace(DIRECTION_MARKS, '');

/** Stands for every secret, so that its length gives nothing away. */
export const MASK = '••••••••';
