import type { ReactNode } from 'react';

export interface FocusAreaProps {
  inFront: boolean;
  /** A tab that was chosen in the tab bar leaves the focus there. */
  tab?: boolean;
  children: ReactNode;
}

/** A phone's own navigation moves its screen reader to each new screen. */
export const FocusArea = ({ children }: FocusAreaProps): ReactNode => children;
