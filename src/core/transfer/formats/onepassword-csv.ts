/** 1Password 8 has nine fixed columns. 1Password 7 has one for each field that any item has. */
import { appTable } from '../csv/app-table';
import type { Column } from '../csv/columns';
import { custom, isAddressPart, named, perhapsHidden, term } from '../meanings';

/** On Windows a section and a position stand before a field's name; on a Mac its id stands after. */
const fieldName = (column: string): string => column.replace(/^[^:]*\d: |\(\w*\)$/g, '');

function columnOf(column: string): Column {
  if (/^section \d+: /i.test(column)) return 'ignored';
  if (/\(ccnum\)$|^\d+: number$/i.test(column)) return term('cardNumber');
  const name = fieldName(column);
  if (/^section_\w+ \d+: /i.test(column)) return perhapsHidden(name);
  // On Windows a card's month is written as a moment in January 1970, which is not its expiry.
  if (/^\d+: (?:expiry date|valid from)$/i.test(column)) return custom(name, 'text');
  // The country or state is that of a passport or licence.
  return isAddressPart(named(name).kind) ? custom(name) : named(name);
}

export const onePasswordCsv = appTable(
  '1password-csv',
  (item, cell) => {
    // On a Mac they stand as `{( "One", Two )}`.
    const listed = /^\{\((.*)\)\}$/s.exec(cell('tags'))?.[1]?.replace(/"/g, '');
    for (const tag of (listed ?? cell('tags')).split(/[,;]/)) item.addTag(tag);
  },
  columnOf,
);
