import { useLingui } from '@lingui/react/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { FIELD_TYPES, type Field } from '../../core/notes/note';
import { inputKey } from '../../core/notes/validation';
import { FIELD_TYPE_NAMES } from '../../locale/field-types';
import { IconButton } from '../../ui/Button';
import { useDialogs, type Choice } from '../../ui/dialogs';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useTheme } from '../../ui/theme';
import { radius, space, TOUCH } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useEditing, useEditingPart } from './editing';
import { useInput } from './input';
import { changeItem, moveItem, useRemoveItem } from './parts';
import { ValueInput } from './ValueInput';

/** For fingers and mice. Screen readers and keyboards use Move up and Move down in the menu. */
function DragHandle(): ReactNode {
  const drag = useReorderableDrag();
  return (
    <View
      aria-hidden
      testID="drag-handle"
      onPointerDown={drag}
      onTouchStart={drag}
      style={[styles.handle, GRAB]}
    >
      <Icon shape={GripVertical} size={18} />
    </View>
  );
}

function useFieldMenus(field: Field, name: string): { chooseType(): void; showOptions(): void } {
  const { t } = useLingui();
  const editing = useEditing();
  const dialogs = useDialogs();
  const remove = useRemoveItem('fields');

  const chooseType = async (): Promise<void> => {
    const choices = FIELD_TYPES.map((value) => ({ value, title: t(FIELD_TYPE_NAMES[value]) }));
    const type = await dialogs.choose({ title: t`Field type`, choices, current: field.type });
    if (type) changeItem(editing, 'fields', field.id, { type });
  };

  const showOptions = async (): Promise<void> => {
    const { fields } = editing.content;
    const index = fields.findIndex(({ id }) => id === field.id);
    const move = (step: number) => () => moveItem(editing, 'fields', index, index + step);
    const choices: Choice<() => unknown>[] = [
      ...(index > 0 ? [{ value: move(-1), title: t`Move up`, icon: ArrowUp }] : []),
      ...(index < fields.length - 1
        ? [{ value: move(1), title: t`Move down`, icon: ArrowDown }]
        : []),
      { value: () => remove(field.id), title: t`Delete field`, icon: Trash, color: 'danger' },
    ];
    (await dialogs.choose({ title: name, choices }))?.();
  };

  return { chooseType: () => void chooseType(), showOptions: () => void showOptions() };
}

function FieldCard({ field }: { field: Field }): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const editing = useEditing();
  const name = field.label || t`New field`;
  const typeName = t(FIELD_TYPE_NAMES[field.type]);
  const { chooseType, showOptions } = useFieldMenus(field, name);
  return (
    <View testID="field-editor" style={[styles.card, { backgroundColor: colors.card }]}>
      <View style={styles.top}>
        <DragHandle />
        <View style={styles.label}>
          <TextField
            {...useInput(inputKey(field.id, 'label'))}
            quiet
            labelHidden
            label={t`Field name`}
            placeholder={t`Field name`}
            value={field.label}
            onChangeText={(label) => changeItem(editing, 'fields', field.id, { label })}
          />
        </View>
        <Touchable
          aria-label={t`${typeName}: type of ${name}`}
          onPress={chooseType}
          style={styles.type}
        >
          <Text variant="label" color="accent">
            {typeName}
          </Text>
        </Touchable>
        <IconButton
          icon={Ellipsis}
          color="secondary"
          label={t`Options for ${name}`}
          onPress={showOptions}
        />
      </View>
      {!editing.isTemplate && (
        <View style={styles.value}>
          <ValueInput field={field} name={name} />
        </View>
      )}
    </View>
  );
}

export const FieldEditor = memo(function FieldEditor({ id }: { id: string }): ReactNode {
  const field = useEditingPart(({ content }) => content.fields.find((each) => each.id === id));
  return field && <FieldCard field={field} />;
});

// Without this a browser scrolls the page instead of dragging.
const GRAB = Platform.select({
  web: { touchAction: 'none', cursor: 'grab', userSelect: 'none' } as unknown as ViewStyle,
});

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, marginBottom: space.s, padding: space.xs },
  // Under large text the type and the menu move to a line of their own.
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
  },
  handle: {
    width: TOUCH,
    height: TOUCH + 2,
    marginEnd: -space.s,
    alignItems: 'center',
    justifyContent: 'center',
    zIndex: 1,
  },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  type: {
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: radius.control,
  },
  value: { paddingHorizontal: space.m, paddingBottom: space.m, paddingTop: 2 },
});
