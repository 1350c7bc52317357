import type { ReactNode } from 'react';

export const HistoryScreen = (): ReactNode => null;
