/** What can be told of a value without loading a library. */
import { toLatinDigits } from '../characters';
import type { Field } from '../notes/note';

export const LONGEST_CODE = 80;
const FEWEST_CHECKED_DIGITS = 5;

/** A number, plate or reference, as opposed to words. */
export const isCode = ({ type, value }: Pick<Field, 'type' | 'value'>): boolean =>
  type === 'number' ||
  type === 'phone' ||
  (value.length <= LONGEST_CODE && /^(?=.*\d)[A-Z\d +./-]+$/.test(toLatinDigits(value)));

/** False for a value that no recogniser would doubt. */
export const isWorthChecking = (value: string): boolean =>
  value.length <= LONGEST_CODE &&
  toLatinDigits(value).replace(/\D/g, '').length >= FEWEST_CHECKED_DIGITS;
