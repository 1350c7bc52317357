import type { ReactNode } from 'react';

export const ShortcutsScreen = (): ReactNode => null;
