import type { ReactNode } from 'react';
import type { Note } from '../../core/notes/note';
import { useCopy } from '../../state/copy';
import { Section } from '../../ui/Section';
import { ValueRow } from '../../ui/ValueRow';

export function FieldsCard({ note }: { note: Note }): ReactNode {
  const copy = useCopy();
  if (note.fields.length === 0) return null;
  return (
    <Section>
      {note.fields.map(({ id, label, type, value }) => {
        const secret = type === 'secret';
        return (
          <ValueRow
            key={id}
            label={label}
            value={value}
            secret={secret}
            mono={type === 'number'}
            onCopy={() => copy(value, { secret, source: { noteId: note.id, fieldId: id } })}
          />
        );
      })}
    </Section>
  );
}
