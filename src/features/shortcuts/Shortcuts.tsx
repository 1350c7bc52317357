import { StackActions, useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import type { Keys } from '../../core/keyboard/ports';
import { shortcutFor } from '../../core/keyboard/shortcuts';
import { useEntry } from '../../state/device-entry';
import { useLock } from '../../state/lock';
import { useOpen } from '../../state/navigation';
import { runShortcut, SINGLE_KEYS, useAppShortcut } from '../../state/shortcuts';

/** Turns key presses into shortcuts, and answers those that belong to no one screen. */
export function Shortcuts({ keys }: { keys: Keys }): ReactNode {
  const navigation = useNavigation();
  const open = useOpen();
  const { enabled, lockNow } = useLock();
  const singleKeys = useEntry(SINGLE_KEYS) === true;
  const somethingOpen = useNavigationState(({ index }) => index > 0);

  useAppShortcut('newNote', () => open('NewNote'));
  useAppShortcut('list', () => navigation.navigate('Shortcuts'));
  useAppShortcut('back', somethingOpen ? () => navigation.dispatch(StackActions.pop()) : undefined);
  useAppShortcut('lock', enabled ? lockNow : undefined);

  useEffect(
    () =>
      keys.subscribe((press) => {
        const shortcut = shortcutFor(press, singleKeys);
        return shortcut !== undefined && runShortcut(shortcut);
      }),
    [keys, singleKeys],
  );
  return null;
}
