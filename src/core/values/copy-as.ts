/** The other forms of a field's value. Its libraries are heavy: load it on first use. */
import { toLatinDigits, withoutDirectionMarks } from '../characters';
import { parseDate } from '../dates/parse';
import type { Language } from '../language';
import type { Field } from '../notes/note';
import { LONGEST_CODE } from './code';
import { dateForms } from './date-forms';
import { differing, onOneLine, type Form } from './form';
import { isOtpLink } from './otp-link';
import { recognise } from './recognise';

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
