import type { ReactNode } from 'react';

export const SyncWiring = ({ children }: { children: ReactNode }): ReactNode => children;
