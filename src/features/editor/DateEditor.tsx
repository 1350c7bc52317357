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
import { space } from '../../ui/tokens';
import { DateKind } from './DateKind';
import { DateReminders } from './DateReminders';
import { useEditing } from './editing';
import { useInput } from './input';
import { NameLine } from './NameLine';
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
      <NameLine list="dates" item={date} prompt={t`Date name`}>
        <DateKind date={date} name={name} onChange={change} />
        <IconButton
          icon={Trash}
          color="secondary"
          label={t`Delete ${name}`}
          onPress={() => remove(date.id)}
        />
      </NameLine>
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
  date: { paddingHorizontal: space.xs, paddingTop: space.xs },
  day: { paddingHorizontal: space.m },
});
