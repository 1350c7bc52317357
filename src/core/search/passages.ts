import { addressLines, type FieldType, type Note } from '../notes/note';
import { isOtpLink } from '../values/otp-link';

export type Place = 'title' | 'label' | 'value' | 'address' | 'dateLabel' | 'tag' | 'notes';
export type TierName = 'title' | 'label' | 'value' | 'link' | 'code';

const TIER_OF: Readonly<Record<FieldType, TierName>> = {
  text: 'value',
  multiline: 'value',
  url: 'link',
  email: 'link',
  number: 'code',
  phone: 'code',
  secret: 'code',
};

/** Visits each searchable text of a note. `id` is that of its field or date. */
export function forEachPassage(
  note: Note,
  visit: (text: string, tier: TierName, place: Place, id?: string) => void,
): void {
  visit(note.title, 'title', 'title');
  note.fields.forEach(({ id, label, type, value }) => {
    visit(label, 'label', 'label', id);
    if (value !== '') visit(value, isOtpLink(value) ? 'code' : TIER_OF[type], 'value', id);
  });
  note.dates.forEach(({ id, label }) => visit(label, 'label', 'dateLabel', id));
  note.tags.forEach((tag) => visit(tag, 'label', 'tag'));
  if (note.address) visit(addressText(note), 'value', 'address');
  if (note.notes !== '') visit(note.notes, 'value', 'notes');
}

export const addressText = ({ address }: Pick<Note, 'address'>): string =>
  address ? addressLines(address).join(', ') : '';
