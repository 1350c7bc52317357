import type { ReactNode } from 'react';

export const AppLockScreen = (): ReactNode => null;
