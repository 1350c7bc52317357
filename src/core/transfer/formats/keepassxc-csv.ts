import { appTable } from '../csv/app-table';
import RECYCLE_BINS from '../data/recycle-bins.json';

/** A group is a path from the database's root group, which every entry shares. */
export const keePassXcCsv = appTable('keepassxc-csv', (item, cell) => {
  const groups = cell('group').split('/').slice(1);
  item.trashed = RECYCLE_BINS.includes(groups[0] ?? '');
  item.addTag(groups.join('/'));
});
