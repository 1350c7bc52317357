import type { Bytes } from '../ports';

export type Picked =
  | { status: 'picked'; name: string; bytes: Bytes }
  | { status: 'too-large'; name: string; size: number }
  | { status: 'cancelled' };

export interface OutgoingFile {
  /** With its extension. */
  name: string;
  mimeType: string;
  bytes: Bytes;
}

/** Files that the user brings in or takes out. No copy of either kind stays with the app. */
export interface Files {
  /** Asks for a file. One larger than `maxBytes` is refused without being read. */
  pick(maxBytes: number): Promise<Picked>;
  /** Opens the share sheet, or downloads in a browser. Neither tells whether the user kept it. */
  share(file: OutgoingFile): Promise<void>;
  /** Removes what a share left behind when the app was ended. Call it at start. */
  sweep(): void;
}
