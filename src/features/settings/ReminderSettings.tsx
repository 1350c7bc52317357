import type { ReactNode } from 'react';

export const ReminderSettings = (): ReactNode => null;
