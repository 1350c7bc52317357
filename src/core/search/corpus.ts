import type { Note } from '../notes/note';
import { CodeTier } from './code-tier';
import { addSlot } from './note-set';
import { forEachPassage } from './passages';
import { SavedWords } from './saved-words';
import { Tier } from './tier';

const LONGEST_TITLE = 8;

function include(set: number[], slot: number): void {
  while (set.length <= slot >> 5) set.push(0);
  addSlot(set, slot);
}

/** The indexed notes. Each version of a note takes a new slot, and its old one goes dark. */
export class Corpus {
  readonly words = new SavedWords();
  readonly tiers = {
    title: new Tier(3, this.words.add),
    label: new Tier(2, this.words.add),
    value: new Tier(1, this.words.add),
    link: new CodeTier(),
    code: new CodeTier(),
  } as const;
  readonly notes: (Note | null)[] = [];
  readonly slots = new Map<string, number>();
  // Growing sets of notes.
  readonly live: number[] = [];
  readonly pinned: number[] = [];
  readonly byTitleLength: number[][] = Array.from({ length: LONGEST_TITLE }, () => []);

  add(note: Note): void {
    const slot = this.notes.push(note) - 1;
    this.slots.set(note.id, slot);
    const { tiers } = this;
    let length = 0;
    forEachPassage(note, (text, tier) => {
      if (tier === 'title') length = tiers.title.add(text, slot);
      else tiers[tier].add(text, slot);
    });
    include(this.live, slot);
    if (note.pinned) include(this.pinned, slot);
    const sameLength = this.byTitleLength[Math.max(0, length - 1)];
    if (sameLength) include(sameLength, slot);
  }

  remove(id: string): void {
    const slot = this.slots.get(id);
    if (slot === undefined) return;
    this.slots.delete(id);
    this.notes[slot] = null;
    (this.live[slot >> 5] as number) &= ~(1 << slot);
  }
}
