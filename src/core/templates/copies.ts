/** Each copy gets its own ids, so later changes to the original never reach it. */
import { newShortId } from '../ids';
import { LIMITS } from '../notes/limits';
import { EMPTY_ADDRESS, EMPTY_CONTENT, type NoteContent } from '../notes/note';
import type { Random } from '../ports';

export const duplicateOf = (note: NoteContent, random: Random): NoteContent => ({
  title: note.title,
  emoji: note.emoji,
  templateId: note.templateId,
  pinned: false,
  notes: note.notes,
  fields: note.fields.map((field) => ({ ...field, id: newShortId(random) })),
  address: note.address,
  dates: note.dates.map((date) => ({ ...date, id: newShortId(random) })),
  tags: note.tags,
});

/** `marked` adds the word for a copy. The original gives way if both would pass a title's limit. */
export function titleOfCopy(original: string, marked: (title: string) => string): string {
  const characters = [...original];
  const room = LIMITS.title - marked('').length;
  return marked(characters.length > room ? `${characters.slice(0, room - 1).join('')}…` : original);
}

/** The structure of a note or template, without any of its values. */
export function templateFrom(note: NoteContent, random: Random): NoteContent {
  const { title, emoji, fields, dates, address } = duplicateOf(note, random);
  return {
    ...EMPTY_CONTENT,
    title,
    emoji,
    fields: fields.map((field) => ({ ...field, value: '' })),
    dates: dates.map((date) => ({ ...date, date: '', hijri: null })),
    address: address && EMPTY_ADDRESS,
  };
}

export const noteFrom = (
  templateId: string,
  template: NoteContent,
  random: Random,
): NoteContent => ({
  ...templateFrom(template, random),
  title: '',
  templateId,
});
