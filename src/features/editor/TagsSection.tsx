import type { ReactNode } from 'react';

export const TagsSection = (): ReactNode => null;
