/** The properties of a note that a user thinks of as its values. */
import { ROOT, type Doc, type Json } from '../merge/doc';
import type { Version } from '../merge/versions';
import { isOtpLink } from '../values/otp-link';
import type { Address, ImportantDate } from './note';
import { readAddress, readDay, readField } from './read';
import { DATE, FIELD } from './records';

export type PartValue =
  | {
      readonly part: 'title' | 'notes' | 'field-label' | 'field-value' | 'date-label';
      readonly value: string;
    }
  | { readonly part: 'address'; readonly value: Address | null }
  | { readonly part: 'date-day'; readonly value: Pick<ImportantDate, 'date' | 'hijri'> };

export const textOf = (value: Json | undefined): string => (typeof value === 'string' ? value : '');

const PARTS = [
  { of: ROOT, property: 'title', part: 'title', read: textOf },
  { of: ROOT, property: 'notes', part: 'notes', read: textOf },
  { of: ROOT, property: 'address', part: 'address', read: readAddress },
  { of: FIELD, property: 'label', part: 'field-label', read: textOf },
  { of: FIELD, property: 'value', part: 'field-value', read: textOf },
  { of: DATE, property: 'label', part: 'date-label', read: textOf },
  { of: DATE, property: 'day', part: 'date-day', read: readDay },
] as const;

/** Undefined for a property such as the order or the emoji. */
export function readPart({ record, property, value }: Version): PartValue | undefined {
  const found = PARTS.find((part) => record.startsWith(part.of) && part.property === property);
  return found && ({ part: found.part, value: found.read(value) } as PartValue);
}

export const wasEverSecret = (doc: Doc, record: string): boolean =>
  doc.edits.some(({ changes }) =>
    changes.some(
      (change) =>
        change.of === record &&
        (change.wasSecret === true ||
          isOtpLink(textOf(change.value)) ||
          ('type' in change && readField(change).type === 'secret')),
    ),
  );
