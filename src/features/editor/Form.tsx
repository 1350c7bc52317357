import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureHandlerRootView } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { newShortId } from '../../core/ids';
import { LIMITS } from '../../core/notes/limits';
import { inputKey } from '../../core/notes/validation';
import { useServices } from '../../state/services';
import { Gradually } from '../../ui/Gradually';
import { Row } from '../../ui/Row';
import { useScrolling } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/tokens';
import { AddressSection } from './AddressSection';
import { DatesSection } from './DatesSection';
import { useEditing, useEditingPart } from './editing';
import { FieldEditor } from './FieldEditor';
import { moveItem } from './parts';
import { TagsSection } from './TagsSection';
import { TitleSection } from './TitleSection';

const DRAG_SLOP = 4;
/** In screens. Wide enough that every field of a full note is there to take the focus. */
const WINDOW = 41;

const renderField = ({ item }: { item: string }): React.ReactElement => <FieldEditor id={item} />;

export const Form = memo(function Form(): ReactNode {
  return (
    <Gradually>
      <Fields />
    </Gradually>
  );
});

function Fields(): ReactNode {
  const editing = useEditing();
  const order = useEditingPart(({ content }) => JSON.stringify(content.fields.map(({ id }) => id)));
  const ids = useMemo(() => JSON.parse(order) as string[], [order]);
  // Vertical only, which leaves the sideways swipe that goes back to the system.
  const pan = useMemo(() => Gesture.Pan().activeOffsetY([-DRAG_SLOP, DRAG_SLOP]), []);
  return (
    <GestureHandlerRootView style={styles.form}>
      <ReorderableList
        {...useScrolling()}
        data={ids}
        keyExtractor={(id) => id}
        renderItem={renderField}
        onReorder={({ from, to }) => moveItem(editing, 'fields', from, to)}
        panGesture={pan}
        initialNumToRender={8}
        maxToRenderPerBatch={4}
        windowSize={WINDOW}
        ListHeaderComponent={TitleSection}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={Rest}
      />
    </GestureHandlerRootView>
  );
}

function AddField(): ReactNode {
  const { t } = useLingui();
  const { vault } = useServices();
  const editing = useEditing();
  const full = useEditingPart(({ content }) => content.fields.length >= LIMITS.fields);
  const add = (): void => {
    const id = newShortId(vault.random);
    editing.change(({ fields }) => ({
      fields: [...fields, { id, label: '', type: 'text', value: '' }],
    }));
    editing.focusOn(inputKey(id, 'label'));
  };
  return (
    <Section footer={full ? t`A note holds at most 50 fields.` : undefined}>
      <Row icon={Plus} color="accent" title={t`Add field`} disabled={full} onPress={add} />
    </Section>
  );
}

function AdditionalNotes(): ReactNode {
  const { t } = useLingui();
  const editing = useEditing();
  const notes = useEditingPart(({ content }) => content.notes);
  return (
    <Section title={t`Additional notes`} padded>
      <TextField
        multiline
        labelHidden
        label={t`Additional notes`}
        value={notes}
        onChangeText={(text) => editing.change({ notes: text })}
      />
    </Section>
  );
}

function Rest(): ReactNode {
  const { isTemplate } = useEditing();
  return (
    <View style={styles.rest}>
      <AddField />
      <DatesSection />
      <AddressSection />
      {!isTemplate && <TagsSection />}
      {!isTemplate && <AdditionalNotes />}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  header: { paddingBottom: space.xl },
  rest: { gap: space.xl },
});
