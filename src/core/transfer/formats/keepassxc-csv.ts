import { appTable } from '../csv/app-table';
import type { Table } from '../csv/table';
import RECYCLE_BINS from '../data/recycle-bins.json';
import type { Format } from '../format';
import type { Item } from '../item';

const paths = new WeakMap<Item, string[]>();

const table = appTable('keepassxc-csv', (item, cell) => {
  paths.set(item, cell('group').split('/'));
});

export const keePassXcCsv: Format<Table> = {
  recognises: table.recognises,

  async read(source, options) {
    const reading = await table.read(source, options);
    // A path starts at the database's root group, which makes no tag if every entry shares it.
    const roots = new Set(reading.items.map((item) => paths.get(item)?.[0]));
    for (const item of reading.items) {
      const groups = paths.get(item) ?? [];
      item.trashed = groups.slice(0, 2).some((group) => RECYCLE_BINS.includes(group));
      item.addTag(groups.slice(roots.size === 1 ? 1 : 0).join('/'));
    }
    return reading;
  },
};
