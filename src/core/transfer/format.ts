import type { Item } from './item';
import { checkCount } from './limits';
import { mapInSlices, type Pace } from './progress';
import type { ImportFormat, ImportProblem } from './report';

export type ColumnOrder = 'dmy' | 'mdy';

export interface ReadingOptions extends Pace {
  /** A WHATWG label, such as `windows-1256`, for text without a byte-order mark. */
  readonly encoding?: string;
  /** For the columns whose dates leave it open: one order for all, or one by column name. */
  readonly dayOrder?: ColumnOrder | Readonly<Record<string, ColumnOrder>>;
}

export interface Reading {
  readonly format: ImportFormat;
  readonly items: readonly Item[];
  /** Those that belong to no single item. */
  readonly problems?: readonly ImportProblem[];
}

/** One app's format, over parsed JSON, a table or text. */
export interface Format<Source> {
  recognises(source: Source): boolean;
  read(source: Source, options: ReadingOptions): Promise<Reading>;
}

/** Refuses too many entries before it converts any. */
export async function readEach<Entry>(
  format: ImportFormat,
  entries: readonly Entry[],
  pace: Pace,
  itemOf: (entry: Entry) => Item,
): Promise<Reading> {
  checkCount(entries.length);
  return { format, items: await mapInSlices(pace, entries, itemOf) };
}
