/** Reads a table in which a row is an item and a column is one of its parts. */
import type { ColumnOrder, ReadingOptions } from '../format';
import { Item, readDate } from '../item';
import { isYes } from '../loose';
import { isDateKind, term, type Meaning } from '../meanings';
import { mapInSlices, stepOf } from '../progress';
import type { ImportProblem } from '../report';
import type { Role } from './roles';
import { isFilled, type Row } from './rows';
import { bodyOf, type Table } from './table';

export type Column = Role | Meaning;

/** A row's cell under the column with this `nameKey`. */
export type CellOf = (key: string) => string;

export interface TablePlan {
  /** Names the app in the ids of its items. */
  readonly app: string;
  readonly columns: readonly Column[];
  /** For cells beyond the last column. */
  readonly extra?: Meaning;
  /** Spreadsheets pad their cells; exports hold exact values. Secrets are never trimmed. */
  readonly trims?: boolean;
  /** Adds what the columns alone cannot say. */
  readonly finish?: (item: Item, cell: CellOf) => void;
}

/** Unix time in seconds or milliseconds, or ISO 8601 in UTC. */
function timeIn(cell: string): number {
  if (/^\d{9,10}$/.test(cell)) return Number(cell) * 1000;
  if (/^\d{12,13}$/.test(cell)) return Number(cell);
  return /^\d{4}-\d\d-\d\dT.*Z$/.test(cell) ? Date.parse(cell) : NaN;
}

function applyRole(item: Item, role: Role, cell: string, app: string): void {
  if (role === 'title') item.title = cell;
  else if (role === 'notes') item.addNotes(cell);
  else if (role === 'folder') item.addTag(cell);
  else if (role === 'tags') for (const tag of cell.split(/[,;،؛\n]/)) item.addTag(tag);
  else if (role === 'pinned') item.pinned = isYes(cell);
  else if (role === 'created') item.createdAt = timeIn(cell);
  else if (role === 'updated') item.updatedAt = timeIn(cell);
  else if (role === 'id' && cell) item.source = [app, cell];
}

/** What a column's own dates say about its order, and the first date that needs it said. */
async function surveyDates(rows: readonly Row[], index: number, { clock }: ReadingOptions) {
  const proven = new Set<ColumnOrder>();
  let doubt: Row | undefined;
  await mapInSlices({ clock }, rows, (row) => {
    const cell = row.cells[index] ?? '';
    const [dayFirst, monthFirst] = [readDate(cell, 'dmy'), readDate(cell, 'mdy')];
    if (dayFirst.kind === 'day' && monthFirst.kind === 'day') {
      if (!doubt && readDate(cell).kind === 'ambiguous') doubt = row;
    } else if (dayFirst.kind === 'day') proven.add('dmy');
    else if (monthFirst.kind === 'day') proven.add('mdy');
  });
  return { order: proven.size === 1 ? [...proven][0] : undefined, doubt };
}

async function settleOrders(table: Table, plan: TablePlan, rows: Row[], options: ReadingOptions) {
  const orders = new Map<number, ColumnOrder | 'open'>();
  const problems: ImportProblem[] = [];
  const { dayOrder = {} } = options;
  for (const [index, column] of plan.columns.entries()) {
    if (typeof column === 'string' || !isDateKind(column.kind)) continue;
    const name = table.header.cells[index]?.trim() ?? '';
    const chosen =
      typeof dayOrder === 'string' ? dayOrder : new Map(Object.entries(dayOrder)).get(name);
    const { order = chosen, doubt } = await surveyDates(rows, index, options);
    orders.set(index, order ?? 'open');
    if (order || !doubt) continue;
    const example = doubt.cells[index]?.trim() ?? '';
    problems.push({ kind: 'ambiguous-dates', column: name, line: doubt.line, example });
  }
  return { orders, problems };
}

export async function readTable(
  table: Table,
  plan: TablePlan,
  options: ReadingOptions,
): Promise<{ items: Item[]; problems: ImportProblem[] }> {
  const rows = await bodyOf(table, options);
  const { orders, problems } = await settleOrders(table, plan, rows, options);
  const { extra = term('value') } = plan;

  const items = await mapInSlices(stepOf(options, 0.3, 1), rows, ({ cells }) => {
    const item = new Item();
    cells.forEach((cell, index) => {
      const column = plan.columns[index] ?? extra;
      if (typeof column === 'string') return applyRole(item, column, cell, plan.app);
      const value = plan.trims && column.kind !== 'secret' ? cell.trim() : cell;
      const order = orders.get(index);
      if (order !== 'open') item.add(column, value, order);
      // The column's problem says why, once for all of its rows.
      else if (readDate(value).kind === 'ambiguous') item.add({ ...column, kind: 'text' }, value);
      else item.add(column, value);
    });
    plan.finish?.(item, (key) => cells[table.keys.indexOf(key)] ?? '');
    return item;
  });

  const skipped = table.above
    .filter(({ cells }) => cells.filter(isFilled).length > 1)
    .map(({ line }): ImportProblem => ({ kind: 'skipped-line', line }));
  return { items: items.filter((item) => !item.isFolder), problems: [...skipped, ...problems] };
}
