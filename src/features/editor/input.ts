import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { Problem } from '../../core/notes/validation';
import type { TextFieldProps } from '../../ui/TextField';
import { useEditing, useEditingPart } from './editing';

const MESSAGES: Record<Problem, MessageDescriptor> = {
  'title-required': msg`Enter a title.`,
  'title-too-long': msg`Use at most 120 characters.`,
  'label-required': msg`Enter a name.`,
  'label-too-long': msg`Use at most 60 characters.`,
  'value-too-long': msg`Use at most 5,000 characters.`,
  'not-a-url': msg`Enter a web address, such as example.com.`,
  'not-an-email': msg`An email address needs an @.`,
  'not-a-date': msg`Enter a date that exists.`,
};

/** Connects the input with this key to its inline error, and to requests for the focus. */
export function useInput(key: string): Pick<TextFieldProps, 'ref' | 'error' | 'onBlur'> {
  const { t } = useLingui();
  const editing = useEditing();
  const ref = useRef<TextInput>(null);
  const [left, setLeft] = useState(false);
  const problem = useEditingPart((now) => {
    const found = left || now.attempted ? now.problems.get(key) : undefined;
    // Passing through an empty input is not a mistake yet.
    return !now.attempted && found?.endsWith('required') ? undefined : found;
  });
  const request = useEditingPart(({ focus }) => (focus.key === key ? focus.count : 0));
  useEffect(() => {
    if (request === 0) return;
    editing.focus = { ...editing.focus, key: '' };
    ref.current?.focus();
  }, [request, editing]);
  return { ref, error: problem && t(MESSAGES[problem]), onBlur: () => setLeft(true) };
}
