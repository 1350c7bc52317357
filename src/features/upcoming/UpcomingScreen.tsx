import type { ReactNode } from 'react';

export const UpcomingScreen = (): ReactNode => null;
