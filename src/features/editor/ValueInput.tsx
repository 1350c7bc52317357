import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { Field, FieldType } from '../../core/notes/note';
import { inputKey } from '../../core/notes/validation';
import { withLineEndsOf, withLineFeeds } from '../../core/values/line-ends';
import { isOtpLink } from '../../core/values/otp-link';
import { SecretField } from '../../ui/SecretField';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import { space } from '../../ui/tokens';
import { useEditing } from './editing';
import { GenerateButton } from './GenerateButton';
import { useInput } from './input';
import { changeItem } from './parts';
import { ValueWarning } from './ValueWarning';

const KEYBOARDS: Record<FieldType, Partial<TextFieldProps>> = {
  text: {},
  // iOS's plain number pad has no dash or space. In a browser it is still a text input.
  number: {
    mono: true,
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  },
  secret: {},
  url: { keyboardType: Platform.OS === 'web' ? 'default' : 'url' },
  phone: { keyboardType: 'phone-pad' },
  // A browser's url and email inputs would trim and rewrite what is typed.
  email: { keyboardType: Platform.OS === 'web' ? 'default' : 'email-address' },
  multiline: { multiline: true, autoCapitalize: 'sentences' },
};

export function ValueInput({ field, name }: { field: Field; name: string }): ReactNode {
  const editing = useEditing();
  // Settled once, since another kind of input would take the focus from someone typing a link.
  const [heldOtpLink] = useState(() => isOtpLink(field.value));
  const masked = field.type === 'secret' || heldOtpLink;
  const Input = masked ? SecretField : TextField;
  const shown = withLineFeeds(field.value);
  const input = useInput(inputKey(field.id, 'value'));
  const [typing, setTyping] = useState(false);
  const change = (value: string): void => changeItem(editing, 'fields', field.id, { value });
  return (
    <View style={styles.value}>
      <Input
        {...input}
        labelHidden
        label={name}
        autoCapitalize="none"
        {...(!masked && shown.includes('\n') && { multiline: true })}
        {...KEYBOARDS[masked ? 'secret' : field.type]}
        value={shown}
        onChangeText={(value) => {
          setTyping(true);
          change(withLineEndsOf(field.value, value));
        }}
        onBlur={(event) => {
          setTyping(false);
          input.onBlur?.(event);
        }}
        trailing={
          field.type === 'secret' && <GenerateButton field={field} name={name} onUse={change} />
        }
      />
      {!input.error && <ValueWarning field={field} typing={typing} />}
    </View>
  );
}

const styles = StyleSheet.create({ value: { gap: space.xs } });
