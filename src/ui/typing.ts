import { useLayoutEffect, useState } from 'react';
import { Platform, type TextInputProps } from 'react-native';

type Typing = Pick<TextInputProps, 'value' | 'onChangeText'>;

/**
 * On a phone, an input in a sheet gets its new value one commit late. React Native would write the
 * old text back meanwhile, which moves the caret and ends dictation. This covers that one commit.
 */
export function useTyping({ value, onChangeText }: Typing): Typing {
  const [typed, setTyped] = useState<string>();
  useLayoutEffect(() => {
    if (typed !== undefined) setTyped(undefined);
  }, [typed]);
  return {
    value: typed ?? value,
    onChangeText(text) {
      if (Platform.OS !== 'web') setTyped(text);
      onChangeText?.(text);
    },
  };
}
