import type { ReactNode } from 'react';

export const RemindersWiring = ({ children }: { children: ReactNode }): ReactNode => children;

export const ReminderTaps = (): ReactNode => null;
