import { appTable } from '../csv/app-table';
import { perhapsHidden } from '../meanings';

/** Each custom field starts a line with `name: `. Other lines go on with the value before them. */
const FIELD_START = /\n(?=[^\n]*?: )/;

export const bitwardenCsv = appTable('bitwarden-csv', (item, cell) => {
  item.addLinks(cell('loginuri'));
  for (const field of cell('fields').split(FIELD_START)) {
    const colon = field.indexOf(': ');
    const [label, value] =
      colon < 0 ? ['', field] : [field.slice(0, colon), field.slice(colon + 2)];
    item.add(perhapsHidden(label, value), value);
  }
});
