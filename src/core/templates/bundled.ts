/** Templates that ship with the app. They are labelled in the language in use, and never stored. */
import type { Bilingual, Language } from '../language';
import {
  EMPTY_ADDRESS,
  EMPTY_CONTENT,
  type FieldType,
  type ImportantDate,
  type NoteContent,
} from '../notes/note';

export interface BundledTemplate {
  readonly id: string;
  readonly emoji: string;
  readonly name: Bilingual;
  readonly fields: readonly (Bilingual & { type: FieldType })[];
  readonly dates?: readonly (Bilingual &
    Pick<ImportantDate, 'kind'> &
    Partial<Pick<ImportantDate, 'yearly' | 'reminders'>>)[];
  readonly address?: true;
}

export const bundledContent = (template: BundledTemplate, language: Language): NoteContent => ({
  ...EMPTY_CONTENT,
  title: template.name[language],
  emoji: template.emoji,
  fields: template.fields.map((field, index) => ({
    id: `field${index}`,
    label: field[language],
    type: field.type,
    value: '',
  })),
  dates: (template.dates ?? []).map((date, index) => ({
    id: `date${index}`,
    label: date[language],
    date: '',
    hijri: null,
    kind: date.kind,
    yearly: date.yearly ?? false,
    reminders: date.reminders ?? [],
  })),
  address: template.address ? EMPTY_ADDRESS : null,
});
