/** Toasts that the app draws by itself, where the system's cannot show them. */

export interface Toast {
  title: string;
  preset: 'done' | 'error';
  /** In seconds. */
  duration: number;
}

const listeners = new Set<(toast: Toast) => void>();

export const drawToast = (toast: Toast): void => listeners.forEach((listener) => listener(toast));

export function onDrawnToast(listener: (toast: Toast) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
