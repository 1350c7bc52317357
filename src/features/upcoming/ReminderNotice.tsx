import type { ReactNode } from 'react';

export const ReminderNotice = (): ReactNode => null;
