import type { KeyPress } from './ports';

export type Chord = Pick<KeyPress, 'code'> & Partial<Pick<KeyPress, 'command' | 'shift'>>;

/**
 * Browsers keep most chords for themselves, Option types letters on a Mac, and Alt+Shift changes
 * the layout on Windows. So most of these are single keys, which act only outside text fields.
 */
const CHORDS = {
  search: [{ code: 'Slash' }, { code: 'KeyK', command: true }, { code: 'Digit2' }],
  newNote: [{ code: 'KeyN' }],
  edit: [{ code: 'KeyE' }],
  save: [
    { code: 'Enter', command: true },
    { code: 'KeyS', command: true },
  ],
  back: [{ code: 'Escape' }],
  notes: [{ code: 'Digit1' }],
  templates: [{ code: 'Digit3' }],
  settings: [{ code: 'Digit4' }],
  lock: [{ code: 'KeyL' }],
  list: [{ code: 'Slash', shift: true }],
} satisfies Record<string, Chord[]>;

/** What the search box itself answers to. */
export const RESULT_CHORDS = {
  move: [{ code: 'ArrowDown' }, { code: 'ArrowUp' }],
  open: [{ code: 'Enter' }],
  copy: [{ code: 'Enter', shift: true }],
  clear: [{ code: 'Escape' }],
} satisfies Record<string, Chord[]>;

export type Shortcut = keyof typeof CHORDS;

/** WCAG 2.1.4: speech input can set off a key that types a character, so those can be turned off. */
const typesCharacter = ({ code, command }: Chord): boolean => !command && code !== 'Escape';

export const chordsOf = (shortcut: Shortcut, singleKeys: boolean): Chord[] =>
  CHORDS[shortcut].filter((chord) => singleKeys || !typesCharacter(chord));

export function shortcutFor(press: KeyPress, singleKeys: boolean): Shortcut | undefined {
  if (press.typing && !press.command) return undefined;
  const matches = ({ code, command = false, shift = false }: Chord): boolean =>
    code === press.code && command === press.command && shift === press.shift;
  return (Object.keys(CHORDS) as Shortcut[]).find((name) =>
    chordsOf(name, singleKeys).some(matches),
  );
}
