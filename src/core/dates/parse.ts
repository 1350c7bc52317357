/** Reads a typed, pasted or imported date. It never corrects one: a doubt is its own result. */
import { givenDay, monthLength, type Calendar, type GivenDay } from './calendar';
import { dateWords, type DateWords } from './words';

export type DayOrder = 'dmy' | 'mdy' | 'ymd';

export interface ParseOptions {
  /** How to read `03/04/2029`. A date that starts with a four-digit year is always `ymd`. */
  readonly order?: DayOrder;
  /** For a date whose month name, era and year all leave the calendar open, such as `17/02/50`. */
  readonly calendar?: Calendar;
}

export type ParsedDate =
  /** `monthOnly`: no day was given, so this is the month's last. */
  | ({ readonly kind: 'day'; readonly monthOnly: boolean } & GivenDay)
  | { readonly kind: 'ambiguous'; readonly dayFirst: GivenDay; readonly monthFirst: GivenDay }
  | { readonly kind: 'nonexistent' }
  /** A year outside the Umm al-Qura table, or a Gregorian one before 1800. */
  | { readonly kind: 'out-of-range'; readonly calendar: Calendar }
  | { readonly kind: 'not-a-date' };

const LONGEST_DATE = 80;
const FIRST_GREGORIAN_YEAR = 1800;
const HIJRI_YEARS = /^1[3-5]\d\d$/;
/** Two-digit years from here up are in the 1900s, as POSIX strptime has it. */
const CENTURY_PIVOT = 69;

const NOT_A_DATE: ParsedDate = { kind: 'not-a-date' };

const isShort = (number: string): boolean => number.length <= 2;
const isYear = (number: string): boolean => number.length === 2 || number.length === 4;

function calendarFor(year: string, words: DateWords, options: ParseOptions): Calendar {
  if (words.calendar) return words.calendar;
  if (HIJRI_YEARS.test(year)) return 'hijri';
  return Number(year) >= FIRST_GREGORIAN_YEAR ? 'gregorian' : (options.calendar ?? 'gregorian');
}

function fullYear(year: string, calendar: Calendar, monthOnly: boolean): number {
  const typed = Number(year);
  if (year.length === 4) return typed;
  if (calendar === 'hijri') return 1400 + typed;
  return typed + (typed < CENTURY_PIVOT || monthOnly ? 2000 : 1900);
}

type Reader = (year: string, month: string, day?: string) => ParsedDate;

const readerOf =
  (words: DateWords, options: ParseOptions): Reader =>
  (typedYear, typedMonth, typedDay) => {
    if (!isYear(typedYear) || !isShort(typedMonth) || !isShort(typedDay ?? '')) return NOT_A_DATE;
    const monthOnly = typedDay === undefined;
    const calendar = calendarFor(typedYear, words, options);
    const year = fullYear(typedYear, calendar, monthOnly);
    const month = Number(typedMonth);
    const tooEarly = calendar === 'gregorian' && year < FIRST_GREGORIAN_YEAR;
    if (tooEarly || monthLength({ calendar, year, month: 1 }) === null) {
      return { kind: 'out-of-range', calendar };
    }
    const day = monthOnly ? (monthLength({ calendar, year, month }) ?? 0) : Number(typedDay);
    const given = givenDay(calendar, { year, month, day });
    return given ? { kind: 'day', ...given, monthOnly } : { kind: 'nonexistent' };
  };

function withMonthName(month: string, numbers: readonly string[], read: Reader): ParsedDate {
  const [first = '', second] = numbers;
  // "Apr 29" could as well be a day without a year.
  if (second === undefined) return first.length === 4 ? read(first, month) : NOT_A_DATE;
  if (numbers.length > 2) return NOT_A_DATE;
  return first.length === 4 ? read(first, month, second) : read(second, month, first);
}

function inEitherOrder(dayFirst: ParsedDate, monthFirst: ParsedDate): ParsedDate {
  if (monthFirst.kind !== 'day') return dayFirst;
  if (dayFirst.kind !== 'day' || dayFirst.date === monthFirst.date) return monthFirst;
  return {
    kind: 'ambiguous',
    dayFirst: { date: dayFirst.date, hijri: dayFirst.hijri },
    monthFirst: { date: monthFirst.date, hijri: monthFirst.hijri },
  };
}

export function parseDate(text: string, options: ParseOptions = {}): ParsedDate {
  const words = text.length > LONGEST_DATE ? null : dateWords(text);
  if (!words || words.numbers.length > 3) return NOT_A_DATE;
  const read = readerOf(words, options);
  if (words.month !== null) return withMonthName(String(words.month), words.numbers, read);

  const [first, second, third] = words.numbers;
  if (first === undefined || second === undefined) return NOT_A_DATE;
  if (first.length === 4) return read(first, second, third);
  if (third === undefined) return read(second, first);
  if (options.order === 'ymd' && isShort(third)) return read(first, second, third);
  if (options.order === 'mdy') return read(third, first, second);
  // Hijri dates are written day first.
  if (options.order === 'dmy' || calendarFor(third, words, options) === 'hijri') {
    return read(third, second, first);
  }
  return inEitherOrder(read(third, second, first), read(third, first, second));
}
