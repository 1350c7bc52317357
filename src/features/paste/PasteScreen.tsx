import type { ReactNode } from 'react';

export const PasteScreen = (): ReactNode => null;
