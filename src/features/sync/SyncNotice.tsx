import type { ReactNode } from 'react';

export const SyncNotice = (): ReactNode => null;
