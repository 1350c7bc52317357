import { useLingui } from '@lingui/react/macro';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from './Button';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(props: TextFieldProps): ReactNode {
  const { t } = useLingui();
  const clear = (): void => props.onChangeText?.('');
  return (
    <TextField
      labelHidden
      role="searchbox"
      icon={Search}
      placeholder={props.label}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton icon={X} color="secondary" label={t`Clear`} onPress={clear} />
        )
      }
      {...props}
    />
  );
}
