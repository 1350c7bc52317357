/** 1Password 8 has nine fixed columns. 1Password 7 has one for each field that any item has. */
import { appTable } from '../csv/app-table';
import { named } from '../meanings';

const SECTION_HEADING = /^section[: ]/i;

/** 1Password 7 for Windows puts the section before a field's name; for Mac, the field's id after. */
const fieldName = (column: string): string => column.replace(/^[^:]*: |\(\w*\)$/g, '');

export const onePasswordCsv = appTable('1password-csv', undefined, (column) => {
  if (/^section:/i.test(column)) return 'ignored';
  if (/\(ccnum\)$|^credit card.*: number$/i.test(column)) return named('cardNumber');
  const meaning = named(fieldName(column));
  // A section's own column only repeats its title, but a field's column may be named after it too.
  return SECTION_HEADING.test(column) && !column.includes(': ') ? 'ignored' : meaning;
});
