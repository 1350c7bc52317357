import type { ReactNode } from 'react';

export const RecoveryScreen = (): ReactNode => null;
