import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmojiTile } from '../../ui/EmojiTile';
import { Section } from '../../ui/Section';
import { TextField } from '../../ui/TextField';
import { radius, space, TOUCH, type } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useEditing, useEditingPart } from './editing';
import { useInput } from './input';

export function TitleSection({ onChooseEmoji }: { onChooseEmoji: () => void }): ReactNode {
  const { t } = useLingui();
  const editing = useEditing();
  const title = useEditingPart(({ content }) => content.title);
  const emoji = useEditingPart(({ content }) => content.emoji);
  const [startsEmpty] = useState(title === '');
  return (
    <Section padded>
      <View style={styles.line}>
        <Touchable
          solid
          aria-label={t`Choose an emoji`}
          onPress={onChooseEmoji}
          style={styles.emoji}
        >
          <EmojiTile emoji={emoji} size={TOUCH + 2} />
        </Touchable>
        <View style={styles.title}>
          <TextField
            {...useInput('title')}
            label={editing.isTemplate ? t`Template name` : t`Title`}
            autoFocus={startsEmpty}
            value={title}
            onChangeText={(text) => editing.change({ title: text })}
          />
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.m },
  emoji: { marginTop: type.label.lineHeight + space.xs, borderRadius: radius.control },
  title: { flex: 1 },
});
