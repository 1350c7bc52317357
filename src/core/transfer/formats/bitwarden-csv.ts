import { appTable } from '../csv/app-table';
import { custom, term } from '../meanings';

/** Each custom field starts a line with `name: `. Other lines go on with the value before them. */
const FIELD_START = /\n(?=[^\n]*?: )/;

/** Several links share one cell, with commas between them. */
const NEXT_LINK = /,\s*(?=[a-z][a-z\d+.-]*:\/\/|[\w-]+\.[a-z])/i;

export const bitwardenCsv = appTable('bitwarden-csv', (item, cell) => {
  for (const link of cell('loginuri').split(NEXT_LINK)) item.add(term('url'), link);
  for (const field of cell('fields').split(FIELD_START)) {
    const colon = field.indexOf(': ');
    if (colon < 0) item.add(term('value'), field);
    else item.add(custom(field.slice(0, colon)), field.slice(colon + 2));
  }
});
