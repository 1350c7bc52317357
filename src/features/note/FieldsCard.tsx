import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import type { Note } from '../../core/notes/note';
import { isCode } from '../../core/values/code';
import { isOtpLink, isSecret } from '../../core/values/otp-link';
import { useCopyField } from '../../state/copy-field';
import { noteCodes, useIfAvailable } from '../../state/values';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { ValueRow } from '../../ui/ValueRow';
import { FieldMenu } from './FieldMenu';
import { OneTimeCodeRow } from './OneTimeCodeRow';
import { QrCodeRow } from './QrCodeRow';

/** All that the editor allows. An imported note may have far more. */
const FIELDS_AT_ONCE = 50;
/** About a screenful. The rest follow in slices. */
const FIRST_FIELDS = 10;

export function FieldsCard({ note }: { note: Note }): ReactNode {
  const { t } = useLingui();
  const copyField = useCopyField();
  const [shown, setShown] = useState(FIELDS_AT_ONCE);
  const drawn = useDeferredValue(shown, FIRST_FIELDS);
  const [menuId, setMenuId] = useState<string>();
  const codesOf = useIfAvailable(noteCodes, note.fields.length > 0)?.codesOf;
  const codes = useMemo(() => codesOf?.(note) ?? [], [codesOf, note]);
  if (note.fields.length === 0) return null;
  const inMenu = note.fields.find(({ id }) => id === menuId);
  return (
    <>
      <Section>
        {note.fields.slice(0, drawn).map((field) => {
          const FieldRow = isOtpLink(field.value) ? OneTimeCodeRow : ValueRow;
          return (
            <FieldRow
              key={field.id}
              label={field.label}
              value={field.value}
              secret={isSecret(field)}
              mono={isCode(field)}
              onCopy={() => copyField(note.id, field)}
              onMore={() => setMenuId(field.id)}
            />
          );
        })}
        {note.fields.length > shown && (
          <Row
            icon={ChevronDown}
            color="accent"
            title={t`Show more fields`}
            onPress={() => setShown(shown + FIELDS_AT_ONCE)}
          />
        )}
        {codes.map((code) => (
          <QrCodeRow key={code.kind} code={code} />
        ))}
      </Section>
      {inMenu && <FieldMenu noteId={note.id} field={inMenu} onClose={() => setMenuId(undefined)} />}
    </>
  );
}
