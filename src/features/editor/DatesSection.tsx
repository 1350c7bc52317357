import { useLingui } from '@lingui/react/macro';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { newShortId } from '../../core/ids';
import type { ImportantDate } from '../../core/notes/note';
import { inputKey } from '../../core/notes/validation';
import { useServices } from '../../state/services';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/tokens';
import { useEditing, useEditingPart } from './editing';
import { useInput } from './input';
import { changeItem } from './parts';

function DateEditor({ date }: { date: ImportantDate }): ReactNode {
  const editing = useEditing();
  return (
    <View style={{ padding: space.l }}>
      <TextField
        {...useInput(inputKey(date.id, 'value'))}
        label={date.label}
        value={date.date}
        onChangeText={(text) => changeItem(editing, 'dates', date.id, { date: text })}
      />
    </View>
  );
}

export function DatesSection(): ReactNode {
  const { t } = useLingui();
  const { vault } = useServices();
  const editing = useEditing();
  const dates = useEditingPart(({ content }) => content.dates);
  const add = (): void => {
    const id = newShortId(vault.random);
    const date: ImportantDate = {
      id,
      label: t`Expiry date`,
      date: '',
      hijri: null,
      kind: 'expiry',
      yearly: false,
      reminders: [],
    };
    editing.change({ dates: [...dates, date] });
  };
  return (
    <Section title={t`Dates`}>
      {dates.map((date) => (
        <DateEditor key={date.id} date={date} />
      ))}
      <Row icon={CalendarPlus} color="accent" title={t`Add date`} onPress={add} />
    </Section>
  );
}
