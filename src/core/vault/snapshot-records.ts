/** A note or template as the plain records of a snapshot, which any script can read. */
import type { Doc } from '../merge/doc';
import type { Address, Field, ImportantDate, Note } from '../notes/note';
import { FIELD } from '../notes/records';

export interface NoteRecord extends Pick<
  Note,
  'id' | 'title' | 'emoji' | 'templateId' | 'pinned' | 'notes' | 'tags'
> {
  readonly createdAt: string;
  readonly updatedAt: string;
  readonly deletedAt: string | null;
}

export interface FieldRecord extends Field {
  readonly noteId: string;
  readonly order: number;
  readonly updatedAt: string;
}

export type AddressRecord = Address & { readonly noteId: string };

export interface DateRecord extends ImportantDate {
  readonly noteId: string;
  /** The first of `reminders`. */
  readonly reminderOffsetDays: number | null;
  /** Notifications belong to a device. */
  readonly notificationId: null;
}

export interface TemplateRecord extends Pick<Note, 'id' | 'address' | 'dates'> {
  readonly name: string;
  readonly emoji: string;
  readonly builtIn: false;
  readonly fields: readonly (Omit<Field, 'value'> & { secret: boolean; order: number })[];
  readonly updatedAt: string;
  readonly deletedAt: string | null;
}

const instant = (time: number): string => new Date(time).toJSON() ?? new Date(0).toJSON();

const deletedAt = (note: Note): string | null =>
  note.deletedAt === null ? null : instant(note.deletedAt);

export const noteRecord = (note: Note): NoteRecord => ({
  id: note.id,
  title: note.title,
  emoji: note.emoji,
  templateId: note.templateId,
  pinned: note.pinned,
  notes: note.notes,
  tags: note.tags,
  createdAt: instant(note.createdAt),
  updatedAt: instant(note.updatedAt),
  deletedAt: deletedAt(note),
});

export function fieldRecords(note: Note, doc: Doc): FieldRecord[] {
  const changedAt = new Map<string, string>();
  for (const { stamp, changes } of doc.edits) {
    const time = instant(stamp);
    for (const change of changes) changedAt.set(change.of, time);
  }
  return note.fields.map(({ id, label, type, value }, order) => ({
    id,
    label,
    type,
    value,
    order,
    noteId: note.id,
    updatedAt: changedAt.get(FIELD + id) ?? instant(note.updatedAt),
  }));
}

export const addressRecords = ({ id, address }: Note): AddressRecord[] =>
  address ? [{ noteId: id, ...address }] : [];

export const dateRecords = (note: Note): DateRecord[] =>
  note.dates.map((date) => ({
    ...date,
    noteId: note.id,
    reminderOffsetDays: date.reminders[0] ?? null,
    notificationId: null,
  }));

export const templateRecord = (template: Note): TemplateRecord => ({
  id: template.id,
  name: template.title,
  emoji: template.emoji ?? '',
  builtIn: false,
  fields: template.fields.map(({ id, label, type }, order) => ({
    id,
    label,
    type,
    secret: type === 'secret',
    order,
  })),
  address: template.address,
  dates: template.dates,
  updatedAt: instant(template.updatedAt),
  deletedAt: deletedAt(template),
});
