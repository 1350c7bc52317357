import type { ReactNode } from 'react';

export const DamageNotice = (): ReactNode => null;
