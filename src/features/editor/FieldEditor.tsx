import { useLingui } from '@lingui/react/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { FIELD_TYPES, type Field } from '../../core/notes/note';
import { FIELD_TYPE_NAMES } from '../../locale/field-types';
import { IconButton } from '../../ui/Button';
import { useDialogs, type Choice } from '../../ui/dialogs';
import { Icon } from '../../ui/Icon';
import { Divider } from '../../ui/Section';
import { useTheme } from '../../ui/theme';
import { radius, SHADOW, space, TOUCH } from '../../ui/tokens';
import { useEditing, useEditingPart } from './editing';
import { KindButton } from './KindButton';
import { NameLine } from './NameLine';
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

function FieldRow({ field, first }: { field: Field; first: boolean }): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const editing = useEditing();
  const name = field.label || t`New field`;
  const typeName = t(FIELD_TYPE_NAMES[field.type]);
  const { chooseType, showOptions } = useFieldMenus(field, name);
  const lifted = useIsActive();
  return (
    <View
      testID="field-editor"
      style={[{ backgroundColor: colors.card }, first && styles.first, lifted && styles.lifted]}
    >
      {editing.isTemplate && !first && <Divider />}
      <View style={[styles.row, editing.isTemplate && styles.nameOnly]}>
        <NameLine list="fields" item={field} prompt={t`Field name`}>
          <KindButton
            label={typeName}
            aria-label={t`${typeName}: type of ${name}`}
            onPress={chooseType}
          />
          <IconButton
            icon={Ellipsis}
            color="secondary"
            label={t`Options for ${name}`}
            onPress={showOptions}
          />
          <DragHandle />
        </NameLine>
        {!editing.isTemplate && (
          <View style={styles.value}>
            <ValueInput field={field} name={name} />
          </View>
        )}
      </View>
    </View>
  );
}

/** One row of the card of fields. The first one draws the card's top. */
export const FieldEditor = memo(function FieldEditor(props: {
  id: string;
  first: boolean;
}): ReactNode {
  const field = useEditingPart(({ content }) => content.fields.find(({ id }) => id === props.id));
  return field && <FieldRow field={field} first={props.first} />;
});

// Without this a browser scrolls the page instead of dragging.
const GRAB = Platform.select({
  web: { touchAction: 'none', cursor: 'grab', userSelect: 'none' } as unknown as ViewStyle,
});

const styles = StyleSheet.create({
  first: { paddingTop: 2, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lifted: { borderRadius: radius.card, boxShadow: SHADOW },
  row: { paddingHorizontal: space.xs, paddingBottom: space.xs },
  nameOnly: { paddingTop: space.xs },
  handle: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  value: { paddingHorizontal: space.m },
});
