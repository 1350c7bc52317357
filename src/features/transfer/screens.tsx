import type { ReactNode } from 'react';

export const ImportScreen = (): ReactNode => null;
export const ExportScreen = (): ReactNode => null;
