import type { DayOrder } from '../dates/parse';

export type FormId =
  | 'without-spaces'
  | 'grouped'
  | 'latin-digits'
  | 'one-line'
  | 'phone-local'
  | 'phone-international'
  /** `550001111`, for a form that has the country code in a box of its own. */
  | 'phone-without-prefix'
  | `gregorian-${DayOrder | 'words'}`
  | `hijri-${'dmy' | 'ymd' | 'words'}`;

/** Another way to write a value, with the exact text that is copied. */
export interface Form {
  readonly id: FormId;
  readonly text: string;
}

/** Leaves out repeats, and `plain`, the text that a tap copies. */
export function differing(forms: readonly Form[], plain: string): Form[] {
  const seen = new Set([plain, '']);
  return forms.filter(({ text }) => !seen.has(text) && seen.add(text));
}

export const onOneLine = (lines: readonly string[]): string =>
  lines
    .map((line) => line.trim())
    .filter(Boolean)
    .join(/[\u0621-\u064a]/.test(lines.join('')) ? '، ' : ', ');
