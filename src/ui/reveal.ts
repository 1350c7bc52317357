import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect, useLayoutEffect, useState } from 'react';
import { AppState } from 'react-native';

interface RevealGuard {
  readonly locked: boolean;
  /** Blocks screenshots until the returned function is called. */
  readonly blockCapture?: () => () => void;
}

export const RevealContext = createContext<RevealGuard>({ locked: false });

/** Whether one secret is showing. It hides again on leaving the screen or the app, and on locking. */
export function useReveal(): [revealed: boolean, toggle: () => void] {
  const [revealed, setRevealed] = useState(false);
  const { locked, blockCapture } = useContext(RevealContext);
  const navigation = useContext(NavigationContext);
  const [wasLocked, setWasLocked] = useState(locked);
  if (locked !== wasLocked) {
    setWasLocked(locked);
    setRevealed(false);
  }

  useLayoutEffect(() => (revealed ? blockCapture?.() : undefined), [revealed, blockCapture]);
  useEffect(() => {
    if (!revealed) return;
    const stopListening = navigation?.addListener('blur', () => setRevealed(false));
    // Also `inactive`, which is how iOS opens its app switcher.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') setRevealed(false);
    });
    return () => {
      stopListening?.();
      subscription.remove();
    };
  }, [revealed, navigation]);

  return [revealed, () => setRevealed(!revealed)];
}
