import type { ReactNode } from 'react';

export const SearchScreen = (): ReactNode => null;
