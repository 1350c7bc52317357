import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportantDate } from '../../core/notes/note';
import { inputKey } from '../../core/notes/validation';
import { useToday } from '../../state/notes';
import { useSetting } from '../../state/settings';
import { IconButton } from '../../ui/Button';
import { DateField } from '../../ui/DateField';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/tokens';
import { DateKind } from './DateKind';
import { DateReminders } from './DateReminders';
import { useEditing } from './editing';
import { useInput } from './input';
import { changeItem, useRemoveItem } from './parts';

export const DateEditor = memo(function DateEditor({ date }: { date: ImportantDate }): ReactNode {
  const { t } = useLingui();
  const editing = useEditing();
  const remove = useRemoveItem('dates');
  const [calendar] = useSetting('calendar');
  const today = useToday();
  const dayInput = useInput(inputKey(date.id, 'value'));
  const name = date.label || t`New date`;
  const change = (part: Partial<ImportantDate>): void =>
    changeItem(editing, 'dates', date.id, part);
  return (
    <View testID="date-editor" style={styles.date}>
      <View style={styles.top}>
        <View style={styles.label}>
          <TextField
            {...useInput(inputKey(date.id, 'label'))}
            quiet
            labelHidden
            label={t`Date name`}
            placeholder={t`Date name`}
            value={date.label}
            onChangeText={(label) => change({ label })}
          />
        </View>
        <DateKind date={date} name={name} onChange={change} />
        <IconButton
          icon={Trash}
          color="secondary"
          label={t`Delete ${name}`}
          onPress={() => remove(date.id)}
        />
      </View>
      {!editing.isTemplate && (
        <View style={styles.day}>
          <DateField
            {...dayInput}
            labelHidden
            label={name}
            value={date}
            calendar={calendar}
            today={today}
            onChange={change}
          />
        </View>
      )}
      <DateReminders date={date} name={name} onChange={change} />
    </View>
  );
});

const styles = StyleSheet.create({
  date: { padding: space.xs },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  label: { flex: 1 },
  day: { paddingHorizontal: space.m, paddingVertical: 2 },
});
