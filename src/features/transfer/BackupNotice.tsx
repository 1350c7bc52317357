import type { ReactNode } from 'react';

export const BackupNotice = (): ReactNode => null;
