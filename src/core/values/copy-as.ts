/** The other forms of a value. Each list leaves out repeats, and the text that a tap copies. */
import { toLatinDigits, withoutDirectionMarks } from '../characters';
import { formatDay, formatNumeric } from '../dates/format';
import { toHijri } from '../dates/hijri';
import { parseDate } from '../dates/parse';
import type { Language } from '../language';
import { addressLines, type Address, type Day, type Field } from '../notes/note';
import type { Form } from './form';
import { isOtpLink } from './otp-link';
import { recognise } from './recognise';

const LONGEST_CODE = 80;

function differing(forms: readonly Form[], plain: string): Form[] {
  const seen = new Set([plain, '']);
  return forms.filter(({ text }) => !seen.has(text) && seen.add(text));
}

const onOneLine = (lines: readonly string[]): string =>
  lines
    .map((line) => line.trim())
    .filter(Boolean)
    .join(/[\u0621-\u064a]/.test(lines.join('')) ? '، ' : ', ');

/** `plain` is the text that a tap on the date copies. */
export function dateForms(day: Day, language: Language, plain = ''): Form[] {
  const gregorian: Form[] = [
    { id: 'gregorian-dmy', text: formatNumeric(day, 'dmy') },
    { id: 'gregorian-mdy', text: formatNumeric(day, 'mdy') },
    { id: 'gregorian-ymd', text: formatNumeric(day, 'ymd') },
    { id: 'gregorian-words', text: formatDay(day, { calendar: 'gregorian', language }) },
  ];
  const hijri: Form[] = [
    { id: 'hijri-dmy', text: formatNumeric(day, 'dmy', 'hijri') },
    { id: 'hijri-ymd', text: formatNumeric(day, 'ymd', 'hijri') },
    { id: 'hijri-words', text: formatDay(day, { calendar: 'hijri', language }) },
  ];
  return differing(toHijri(day) ? [...gregorian, ...hijri] : gregorian, plain);
}

export function addressForms(address: Address): Form[] {
  const lines = addressLines(address);
  const text = onOneLine(lines);
  const forms: Form[] = [
    { id: 'one-line', text },
    { id: 'latin-digits', text: toLatinDigits(text) },
  ];
  return differing(forms, lines.join('\n'));
}

/** A secret's forms are secrets too: the screen masks them and clears them from the clipboard. */
export function fieldForms(
  field: Omit<Field, 'id'>,
  { language, region = null }: { language: Language; region?: string | null },
): Form[] {
  const { type, value } = field;
  if (isOtpLink(value)) return [];
  const latin = toLatinDigits(value);
  const forms: Form[] = latin === value ? [] : [{ id: 'latin-digits', text: latin }];
  forms.push(...(recognise(field, region)?.forms ?? []));
  const date = type === 'text' ? parseDate(value) : null;
  const isCode = value.length <= LONGEST_CODE && (type === 'secret' || /\d/.test(latin));
  if (value.includes('\n')) forms.push({ id: 'one-line', text: onOneLine(value.split('\n')) });
  else if (date?.kind === 'day' && !date.monthOnly) forms.push(...dateForms(date.date, language));
  else if (isCode && !forms.some(({ id }) => id === 'without-spaces')) {
    forms.push({ id: 'without-spaces', text: withoutDirectionMarks(latin).replace(/\s/g, '') });
  }
  return differing(forms, value);
}
