import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { formatDay } from '../../core/dates/format';
import type { Note } from '../../core/notes/note';
import { useCopy } from '../../state/copy';
import { useToday } from '../../state/notes';
import { ExpiryBadge } from '../../ui/ExpiryBadge';
import { Section } from '../../ui/Section';
import { useTheme } from '../../ui/theme';
import { ValueRow } from '../../ui/ValueRow';

export function DatesCard({ note }: { note: Note }): ReactNode {
  const { t } = useLingui();
  const { language } = useTheme();
  const copy = useCopy();
  const today = useToday();
  if (note.dates.length === 0) return null;
  return (
    <Section title={t`Dates`}>
      {note.dates.map(({ id, label, date, kind }) => {
        const shown = formatDay(date, { calendar: 'gregorian', language });
        return (
          <ValueRow key={id} label={label} value={shown} onCopy={() => copy(shown)}>
            {kind === 'expiry' && <ExpiryBadge expiry={date} today={today} />}
          </ValueRow>
        );
      })}
    </Section>
  );
}
