/** What a note can hand to a camera. Reading labels takes word lists, so load this on first use. */
import type { NoteContent } from '../notes/note';
import { contactOf, contactPayload } from './contact';
import { wifiOf, wifiPayload } from './wifi';

/** An imported note may have thousands. */
const FIELDS_READ = 50;

export interface NoteCode {
  readonly kind: 'wifi' | 'contact';
  readonly name: string;
  readonly payload: string;
}

export function codesOf(whole: NoteContent): NoteCode[] {
  const note = { ...whole, fields: whole.fields.slice(0, FIELDS_READ) };
  const [wifi, contact] = [wifiOf(note), contactOf(note)];
  const codes: NoteCode[] = [];
  if (wifi) codes.push({ kind: 'wifi', name: wifi.name, payload: wifiPayload(wifi) });
  if (contact) {
    codes.push({ kind: 'contact', name: contact.name, payload: contactPayload(contact) });
  }
  return codes;
}
