/** Turns a doc's edits into versions per property, and back into their one canonical form. */
import { propertyKey, type Change, type Edit, type Json, type Stamps } from './doc';

export interface Version {
  readonly record: string;
  readonly property: string;
  readonly value: Json;
  readonly stamp: number;
  readonly writer: string;
  readonly seen?: Stamps;
}

// Code-unit order, because a locale's order differs between devices.
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

const seenText = ({ seen }: Pick<Edit, 'seen'>): string =>
  seen ? JSON.stringify(Object.entries(seen).sort(([a], [b]) => compareText(a, b))) : '';

/** Oldest first. Zero only for copies of the same version. */
const compareVersions = (a: Version, b: Version): number =>
  a.stamp - b.stamp ||
  compareText(a.writer, b.writer) ||
  compareText(JSON.stringify(a.value), JSON.stringify(b.value)) ||
  compareText(seenText(a), seenText(b));

/** Every property's distinct versions, oldest first, under its `propertyKey`. */
export function versionsOf(edits: readonly Edit[]): Map<string, Version[]> {
  const properties = new Map<string, Version[]>();
  for (const { stamp, writer, seen, changes } of edits) {
    for (const { of: record, ...values } of changes) {
      for (const [property, value] of Object.entries(values)) {
        const key = propertyKey(record, property);
        const versions = properties.get(key) ?? [];
        versions.push({ record, property, value, stamp, writer, seen });
        properties.set(key, versions);
      }
    }
  }
  for (const [key, versions] of properties) {
    if (versions.length === 1) continue;
    const distinct = versions.sort(compareVersions).filter((version, index) => {
      const before = versions[index - 1];
      return !before || compareVersions(before, version) !== 0;
    });
    properties.set(key, distinct);
  }
  return properties;
}

interface Group extends Pick<Edit, 'stamp' | 'writer' | 'seen'> {
  /** Above zero only when a cloned install wrote another value under the same stamp. */
  tie: number;
  records: Map<string, Record<string, Json>>;
}

const compareGroups = (a: Group, b: Group): number =>
  a.stamp - b.stamp ||
  compareText(a.writer, b.writer) ||
  a.tie - b.tie ||
  compareText(seenText(a), seenText(b));

export const inRecordOrder = (changes: readonly Change[]): Change[] =>
  [...changes].sort((a, b) => compareText(a.of, b.of));

/** The same versions give the same edits, whatever order they were met in. */
export function editsOf(properties: Iterable<readonly Version[]>): Edit[] {
  const groups = new Map<string, Group>();
  for (const versions of properties) {
    let tie = 0;
    versions.forEach((version, index) => {
      const { stamp, writer, seen, record, property, value } = version;
      const before = versions[index - 1];
      tie = before?.stamp === stamp && before.writer === writer ? tie + 1 : 0;
      const key = `${stamp} ${writer} ${tie} ${seenText(version)}`;
      const group: Group = groups.get(key) ?? { stamp, writer, seen, tie, records: new Map() };
      groups.set(key, group);
      group.records.set(record, { ...group.records.get(record), [property]: value });
    });
  }
  return [...groups.values()].sort(compareGroups).map(({ stamp, writer, seen, records }) => ({
    stamp,
    writer,
    ...(seen && { seen }),
    changes: inRecordOrder(Array.from(records, ([of, values]) => ({ of, ...values }))),
  }));
}
