import { compact } from './normalize';
import { addSlot, type NoteSet } from './note-set';
import { WordList } from './word-list';

/** Values that hardly ever repeat, such as numbers, secrets and links: scanned, without gaps. */
export class CodeTier {
  readonly rank = 1;
  readonly words = new WordList();
  readonly originals: string[] = [];
  private readonly slots: number[] = [];

  add(original: string, slot: number): void {
    this.words.add(compact(original));
    this.originals.push(original);
    this.slots.push(slot);
  }

  normalized(original: string): string {
    return compact(original);
  }

  /** `ids` are positions in `words`. */
  mark(ids: readonly number[], notes: NoteSet): void {
    const { slots } = this;
    for (let at = ids.length - 1; at >= 0; at--) {
      const slot = slots[ids[at] as number] as number;
      (notes[slot >> 5] as number) |= 1 << slot;
    }
  }

  /** For a part that most codes hold, which makes a list of them too costly. */
  markHolding(part: string, notes: NoteSet, texts = this.words.words): void {
    const { slots } = this;
    for (let id = texts.length - 1; id >= 0; id--) {
      if (!(texts[id] as string).includes(part)) continue;
      const slot = slots[id] as number;
      addSlot(notes, slot);
      // The note's other codes need no look.
      while (slots[id - 1] === slot) id--;
    }
  }

  markLiteral(literal: string, notes: NoteSet): void {
    this.markHolding(literal, notes, this.originals);
  }
}
