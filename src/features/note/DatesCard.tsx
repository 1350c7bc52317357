import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Note } from '../../core/notes/note';
import { usePermission } from '../../state/reminders';
import { PermissionBanner } from '../../ui/PermissionBanner';
import { Section } from '../../ui/Section';
import { space } from '../../ui/tokens';
import { DateRow } from './DateRow';

export function DatesCard({ note }: { note: Note }): ReactNode {
  const { t } = useLingui();
  const permission = usePermission();
  if (note.dates.length === 0) return null;
  return (
    <View style={styles.dates}>
      <Section title={t`Dates`}>
        {note.dates.map((date) => (
          <DateRow key={date.id} note={note} date={date} />
        ))}
      </Section>
      {note.dates.some(({ reminders }) => reminders.length > 0) && (
        <PermissionBanner {...permission} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ dates: { gap: space.s } });
