import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { Shortcut } from '../core/keyboard/shortcuts';
import type { DeviceEntry } from './device-entry';

export const SINGLE_KEYS: DeviceEntry<boolean> = { name: 'single-key-shortcuts', initial: true };

const handlers = new Map<Shortcut, () => void>();

/** Answers a shortcut on every screen, for as long as there is a handler. */
export function useAppShortcut(name: Shortcut, handler: (() => void) | undefined): void {
  const answer = useEffectEvent(() => handler?.());
  const wanted = handler !== undefined;
  useEffect(() => {
    if (!wanted) return;
    const own = (): void => answer();
    handlers.set(name, own);
    return () => {
      if (handlers.get(name) === own) handlers.delete(name);
    };
  }, [name, wanted]);
}

/** Answers a shortcut while the calling screen is the one in front. */
export function useShortcut(name: Shortcut, handler: (() => void) | undefined): void {
  useAppShortcut(name, useIsFocused() ? handler : undefined);
}

/** False when nothing answers it now, which leaves the key to the browser. */
export function runShortcut(name: Shortcut): boolean {
  const handler = handlers.get(name);
  handler?.();
  return handler !== undefined;
}
