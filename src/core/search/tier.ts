import { normalize } from './normalize';
import { addAll, type NoteSet } from './note-set';
import { WordList } from './word-list';

const END = -1;
const DIGIT = /\d/;

/**
 * All text of one rank: words lead to the distinct texts that hold them, and texts to notes.
 * A label that a thousand notes share is read once. Entries are only ever added.
 */
export class Tier {
  /** Normalised, with a space at each end. */
  private readonly texts: string[] = [];
  private readonly textIds = new Map<string, number>();
  // Lists are chained through `links` as (item, next link), which spares an array per word.
  private readonly links: number[] = [];
  private readonly firstText = new Map<string, number>();
  private readonly firstSlot: number[] = [];
  private readonly words = new WordList();
  private readonly numbers = new WordList();
  private readonly commonWords = new Map<string, NoteSet>();

  constructor(
    readonly rank: number,
    private readonly onNewWord?: (word: string) => void,
  ) {}

  add(original: string, slot: number): void {
    const id = this.textIds.get(original) ?? this.addText(original);
    this.firstSlot[id] = this.links.push(slot, this.firstSlot[id] as number) - 2;
    if (this.commonWords.size > 0) this.commonWords.clear();
  }

  private addText(original: string): number {
    const normalized = normalize(original);
    const id = this.texts.push(` ${normalized} `) - 1;
    this.textIds.set(original, id);
    this.firstSlot.push(END);
    if (normalized === '') return id;
    const words = normalized.split(' ');
    for (let at = 0; at < words.length; at++) {
      const word = words[at] as string;
      const next = this.firstText.get(word);
      this.firstText.set(word, this.links.push(id, next ?? END) - 2);
      if (next !== undefined) continue;
      if (word < 'a' && !/\D/.test(word)) this.numbers.add(word);
      else this.words.add(word);
      if (this.onNewWord && !DIGIT.test(word)) this.onNewWord(word);
    }
    return id;
  }

  normalized(original: string): string {
    return this.texts[this.textIds.get(original) ?? END] ?? '';
  }

  has(word: string): boolean {
    return this.firstText.has(word);
  }

  wordsContaining(part: string): string[] {
    const words = this.words.containing(part);
    return /[^\d ]/.test(part) ? words : words.concat(this.numbers.containing(part));
  }

  markWord(word: string, notes: NoteSet): void {
    const common = this.commonWords.get(word);
    if (common) return addAll(notes, common);
    if (this.markTextsWith(word, notes) > notes.length) {
      const own = new Int32Array(notes.length);
      this.markTextsWith(word, own);
      this.commonWords.set(word, own);
    }
  }

  /** Marks the notes with a text that holds `word` and is accepted, and counts them. */
  markTextsWith(word: string, notes: NoteSet, accepts?: (text: string) => boolean): number {
    const { links, texts } = this;
    let count = 0;
    for (let link = this.firstText.get(word) ?? END; link !== END;) {
      const id = links[link] as number;
      if (!accepts || accepts(texts[id] as string)) count += this.markText(id, notes);
      link = links[link + 1] as number;
    }
    return count;
  }

  /** For queries made only of punctuation, which normalised text has lost. */
  markLiteral(literal: string, notes: NoteSet): void {
    this.textIds.forEach((id, original) => {
      if (original.includes(literal)) this.markText(id, notes);
    });
  }

  private markText(id: number, notes: NoteSet): number {
    const { links } = this;
    let count = 0;
    for (let link = this.firstSlot[id] as number; link !== END; count++) {
      const slot = links[link] as number;
      (notes[slot >> 5] as number) |= 1 << slot;
      link = links[link + 1] as number;
    }
    return count;
  }
}
