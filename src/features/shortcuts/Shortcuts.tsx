import type { ReactNode } from 'react';

export const Shortcuts = (): ReactNode => null;
