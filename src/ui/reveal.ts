import { useState } from 'react';

/** Whether one secret is showing, and the function that shows or hides it. */
export function useReveal(): [revealed: boolean, toggle: () => void] {
  const [revealed, setRevealed] = useState(false);
  return [revealed, () => setRevealed(!revealed)];
}
