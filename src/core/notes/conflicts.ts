/** The values of a note that two devices changed without seeing each other's change. */
import { dequal } from 'dequal';
import { conflictsOf } from '../merge/conflicts';
import { currentRecords, propertyKey, ROOT, type Doc, type Json } from '../merge/doc';
import { withChanges, type Author } from '../merge/edit';
import type { Version } from '../merge/versions';
import type { Address, ImportantDate } from './note';
import { readAddress, readDay, readField } from './read';
import { DATE, FIELD } from './records';

export interface Choice<Value> {
  readonly value: Value;
  /** When it was written, by that device's clock. */
  readonly at: number;
  readonly version: Version;
}

interface ConflictOver<Part, Value> {
  /** Unique within the note. */
  readonly key: string;
  readonly part: Part;
  /** The current label of the field or date, and empty for the note's own parts. */
  readonly label: string;
  /** The values of a field that is or ever was secret, to be masked. */
  readonly isSecret: boolean;
  /** The one that the note shows now comes first. */
  readonly choices: readonly Choice<Value>[];
}

export type Conflict =
  | ConflictOver<'title' | 'notes' | 'field-label' | 'field-value' | 'date-label', string>
  | ConflictOver<'address', Address | null>
  | ConflictOver<'date-day', Pick<ImportantDate, 'date' | 'hijri'>>;

const text = (value: Json | undefined): string => (typeof value === 'string' ? value : '');

/** Other properties, such as the order or the emoji, are not worth a question: the newest wins. */
const PARTS = [
  { of: ROOT, property: 'title', part: 'title', read: text },
  { of: ROOT, property: 'notes', part: 'notes', read: text },
  { of: ROOT, property: 'address', part: 'address', read: readAddress },
  { of: FIELD, property: 'label', part: 'field-label', read: text },
  { of: FIELD, property: 'value', part: 'field-value', read: text },
  { of: DATE, property: 'label', part: 'date-label', read: text },
  { of: DATE, property: 'day', part: 'date-day', read: readDay },
] as const;

const wasEverSecret = (doc: Doc, record: string): boolean =>
  doc.edits.some(({ changes }) =>
    changes.some(
      (change) =>
        change.of === record &&
        (change.wasSecret === true || ('type' in change && readField(change).type === 'secret')),
    ),
  );

export function noteConflicts(doc: Doc): Conflict[] {
  const records = currentRecords(doc);
  return conflictsOf(doc).flatMap((versions) => {
    const { record = '', property = '' } = versions[0] ?? {};
    const shown = PARTS.find((part) => record.startsWith(part.of) && part.property === property);
    const current = records.get(record);
    if (!shown || !current || (record !== ROOT && current.deleted === true)) return [];
    const choices = versions
      .map((version) => ({ value: shown.read(version.value), at: version.stamp, version }))
      .filter(({ value }, index, all) => all.findIndex((c) => dequal(c.value, value)) === index);
    if (choices.length < 2) return [];
    return {
      key: propertyKey(record, property),
      part: shown.part,
      label: text(current.label),
      isSecret: shown.part === 'field-value' && wasEverSecret(doc, record),
      choices,
    } as Conflict;
  });
}

/**
 * Keeps one choice; the others stay in the history. `shown` is the doc that the conflict was read
 * from, so that a value which arrived since is not settled unseen.
 */
export const settled = (
  shown: Doc,
  { version }: Choice<unknown>,
  author: Author,
  latest?: Doc,
): Doc =>
  withChanges(shown, [{ of: version.record, [version.property]: version.value }], author, latest);
