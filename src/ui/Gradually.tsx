import { useDeferredValue, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * For a large part of a screen. In a browser, where scripts and drawing share one thread, it is put
 * together in slices of a few milliseconds, and then appears whole.
 */
export function Gradually({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, Platform.OS !== 'web') ? children : null;
}
