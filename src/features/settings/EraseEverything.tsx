import type { ReactNode } from 'react';

export const EraseEverything = (): ReactNode => null;
