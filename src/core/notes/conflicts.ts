/** The values of a note that two devices changed without seeing each other's change. */
import { dequal } from 'dequal';
import { conflictsOf } from '../merge/conflicts';
import { currentRecords, propertyKey, ROOT, type Doc } from '../merge/doc';
import { withChanges, type Author } from '../merge/edit';
import type { Version } from '../merge/versions';
import type { Address, ImportantDate } from './note';
import { readPart, textOf, wasEverSecret } from './parts';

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

export function noteConflicts(doc: Doc): Conflict[] {
  const records = currentRecords(doc);
  return conflictsOf(doc).flatMap((versions) => {
    const { record = '', property = '' } = versions[0] ?? {};
    // Other properties, such as the order or the emoji, are not worth a question: the newest wins.
    const shown = versions[0] && readPart(versions[0]);
    const current = records.get(record);
    if (!shown || !current || (record !== ROOT && current.deleted === true)) return [];
    const choices = versions
      .map((version) => ({ value: readPart(version)?.value, at: version.stamp, version }))
      .filter(({ value }, index, all) => all.findIndex((c) => dequal(c.value, value)) === index);
    if (choices.length < 2) return [];
    return {
      key: propertyKey(record, property),
      part: shown.part,
      label: textOf(current.label),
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
