/** A note as "Label: value" lines, for the share sheet. Paste to fill reads the same form back. */
import type { Bilingual, Language } from '../language';
import { ADDRESS_PARTS, type AddressPart, type NoteContent } from './note';

export const ADDRESS_LABELS: Readonly<Record<AddressPart, Bilingual>> = {
  buildingNumber: { en: 'Building number', ar: 'رقم المبنى' },
  line1: { en: 'Street', ar: 'الشارع' },
  line2: { en: 'Unit or floor', ar: 'الوحدة أو الطابق' },
  district: { en: 'District', ar: 'الحي' },
  city: { en: 'City', ar: 'المدينة' },
  region: { en: 'Region', ar: 'المنطقة' },
  postalCode: { en: 'Postal code', ar: 'الرمز البريدي' },
  country: { en: 'Country', ar: 'الدولة' },
};

/** Further lines of a value start with this. */
export const CONTINUATION = '  ';

const line = (label: string, value: string): string[] =>
  value === '' ? [] : [`${label}: ${value.replaceAll('\n', `\n${CONTINUATION}`)}`];

export function noteAsText(
  note: NoteContent,
  { language, withSecrets }: { language: Language; withSecrets: boolean },
): string {
  const fields = note.fields.filter((field) => withSecrets || field.type !== 'secret');
  return [
    note.title,
    ...fields.flatMap((field) => line(field.label, field.value)),
    ...ADDRESS_PARTS.flatMap((part) =>
      line(ADDRESS_LABELS[part][language], note.address?.[part] ?? ''),
    ),
    ...note.dates.flatMap((date) => line(date.label, date.date)),
    ...(note.notes === '' ? [] : ['', note.notes]),
  ].join('\n');
}
