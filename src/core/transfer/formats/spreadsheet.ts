/** Anyone's own table: a row is a note, and a column is a field under the name they gave it. */
import { readTable, type Column } from '../csv/columns';
import { roleOf } from '../csv/roles';
import { isFilled } from '../csv/rows';
import { evenness, isValueLike, type Table } from '../csv/table';
import type { Format } from '../format';
import { labelled, nameKey } from '../meanings';
import { ImportError } from '../report';

/** Arabic has one word for a title and an address. It is the title only in the first column. */
const TITLE_OR_ADDRESS = nameKey('العنوان');

const COUNTER = /^(?:#|no\.?|م|ت)?$/i;

/** Others, such as Account or Site, name a note only where nothing else does. */
const NAMES = ['name', 'itemname', nameKey('الاسم')];

function titleColumn({ keys, header }: Table): number {
  if (keys.includes('title')) return keys.indexOf('title');
  const first = header.cells.findIndex(
    (name) => !COUNTER.test(name.trim()) && (roleOf(name) ?? 'title') === 'title',
  );
  const firstName = header.cells[first] ?? '';
  if (roleOf(firstName)) return first;
  const named = keys.findIndex((key) => NAMES.includes(key));
  if (named >= 0) return named;
  // A user name or a number stays a field, so that it can be copied.
  const { kind, key } = labelled(firstName);
  if (kind === 'text' && !/user|login|number|^id$|رقم|مستخدم/.test(key)) return first;
  return header.cells.findIndex(
    (name, at) => roleOf(name) === 'title' && keys[at] !== TITLE_OR_ADDRESS,
  );
}

export const spreadsheet: Format<Table> = {
  recognises(table) {
    // JSON with something before it.
    if (table.header.cells.some((name) => name.includes('":'))) return false;
    if (table.header.cells.filter(isFilled).length < 2) {
      return roleOf(table.header.cells[0] ?? '') === 'title' && evenness(table) === 1;
    }
    return table.familiar > 1 || evenness(table) > (table.familiar > 0 ? 0.4 : 0.9);
  },

  async read(table, options) {
    // Taken for a header, a first row of values would show a password as a label.
    if (table.familiar < 2 && table.header.cells.some(isValueLike)) {
      throw new ImportError({ kind: 'no-header' });
    }
    const title = titleColumn(table);
    const columns = table.header.cells.map((name, index): Column => {
      const role = roleOf(name);
      if (index === title) return 'title';
      return role && role !== 'title' ? role : labelled(name);
    });
    const plan = { app: 'spreadsheet', columns, trims: true };
    return { format: 'spreadsheet', ...(await readTable(table, plan, options)) };
  },
};
