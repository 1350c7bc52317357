/** Imports and their undoing write under names of their own, which tells them from a user's edits. */
import type { Bilingual } from '../language';
import type { Author } from '../merge/edit';

/** Writes an item's first version, which is then the same on every device that reads the file. */
export const IMPORT_WRITER = 'import';

/** The stamp of an item whose file gives no time. */
export const UNDATED = 1;

export const UNTITLED: Bilingual = { en: 'Untitled', ar: 'بلا عنوان' };

export const UNDO_WRITER = 'import:undo';

export const importing = ({ writer, now }: Author): Author => ({
  writer: `${IMPORT_WRITER}:${writer}`,
  now,
});

export const undoing = ({ writer, now }: Author): Author => ({
  writer: `${UNDO_WRITER}:${writer}`,
  now,
});

export const isImportWriter = (writer: string): boolean => writer.split(':')[0] === IMPORT_WRITER;

export const isUndoWriter = (writer: string): boolean => writer.startsWith(`${UNDO_WRITER}:`);
