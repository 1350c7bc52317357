import type { ReactNode } from 'react';
import type { Note } from '../../core/notes/note';

export const Conflicts: (props: { note: Note }) => ReactNode = () => null;
