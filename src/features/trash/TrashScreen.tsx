import type { ReactNode } from 'react';

export const TrashScreen = (): ReactNode => null;
