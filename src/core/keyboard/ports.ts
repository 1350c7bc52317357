export interface KeyPress {
  /** The physical key, as in `KeyN`, so that it is the same on an Arabic layout. */
  readonly code: string;
  /** ⌘ on Apple's keyboards, and Ctrl on others. */
  readonly command: boolean;
  readonly shift: boolean;
  /** A text field has the focus. */
  readonly typing: boolean;
}

/** A hardware keyboard. It is silent while a sheet is open. */
export interface Keys {
  /** The listener returns true for a press that it used. */
  subscribe(listener: (press: KeyPress) => boolean): () => void;
}
