import type { ReactNode } from 'react';

export const SyncScreen = (): ReactNode => null;
