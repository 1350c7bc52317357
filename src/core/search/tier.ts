import { normalize } from './normalize';
import { addAll, addSlot, toCandidates, type Candidates, type NoteSet } from './note-set';
import { WordList } from './word-list';

const END = 0;
/** Common words are among the first to be met. Once asked for, their notes are kept as sets. */
const COMMON_WORDS = 500;
/** Longer texts seldom repeat, and are not worth looking up. */
const LONGEST_SHARED = 48;

/**
 * All text of one rank: words lead to the distinct texts that hold them, and texts to notes.
 * A label that a thousand notes share is read once. Entries are only ever added.
 */
export class Tier {
  private readonly originals: string[] = [];
  private readonly texts: string[] = [];
  private readonly textIds = new Map<string, number>();
  private readonly wordIds = new Map<string, number>();
  readonly words = new WordList();
  // Lists are chained through `links` as (item, next link), which spares an array for each.
  private links = new Int32Array(1024);
  private linked = 2;
  private readonly firstText: number[] = [];
  private readonly firstSlot: number[] = [];
  private readonly commonWords = new Map<number, Candidates>();
  private commonAsOf = 0;

  constructor(
    readonly rank: number,
    private readonly onNewWord: (word: string) => void,
  ) {}

  add(original: string, slot: number): void {
    const shared = original.length > LONGEST_SHARED ? undefined : this.textIds.get(original);
    const id = shared ?? this.addText(original);
    const { links, linked, firstSlot } = this;
    links[linked] = slot;
    links[linked + 1] = firstSlot[id] as number;
    firstSlot[id] = linked;
    if ((this.linked = linked + 2) + 2 > links.length) this.grow(2);
  }

  private grow(room: number): void {
    const links = new Int32Array((this.linked + room) * 1.5);
    links.set(this.links);
    this.links = links;
  }

  private addText(original: string): number {
    const normalized = normalize(original);
    const id = this.texts.push(normalized) - 1;
    this.originals.push(original);
    this.firstSlot.push(END);
    if (original.length <= LONGEST_SHARED) this.textIds.set(original, id);
    if (normalized === '') return id;

    const words = normalized.split(' ');
    const room = 2 * words.length + 2;
    if (this.linked + room > this.links.length) this.grow(room);
    const { links, wordIds, firstText } = this;
    let { linked } = this;
    for (let at = 0, { length } = words; at < length; at++) {
      const word = words[at] as string;
      const wordId = wordIds.get(word) ?? this.addWord(word);
      const next = firstText[wordId] as number;
      if (next !== END && links[next] === id) continue;
      links[linked] = id;
      links[linked + 1] = next;
      firstText[wordId] = linked;
      linked += 2;
    }
    this.linked = linked;
    return id;
  }

  private addWord(word: string): number {
    const id = this.firstText.push(END) - 1;
    this.wordIds.set(word, id);
    this.words.add(word);
    this.onNewWord(word);
    return id;
  }

  /** With a space at each end. */
  normalized(original: string): string {
    const id = this.textIds.get(original);
    return ` ${id === undefined ? normalize(original) : this.texts[id]} `;
  }

  has(word: string): boolean {
    return this.wordIds.has(word);
  }

  idsOf(words: readonly string[]): number[] {
    const ids: number[] = [];
    for (let at = 0; at < words.length; at++) {
      const id = this.wordIds.get(words[at] as string);
      if (id !== undefined) ids.push(id);
    }
    return ids;
  }

  /** `ids` are positions in `words`. */
  mark(ids: readonly number[], notes: NoteSet): void {
    const { commonWords } = this;
    if (this.commonAsOf !== this.linked) commonWords.clear();
    this.commonAsOf = this.linked;
    for (let at = 0; at < ids.length; at++) {
      const id = ids[at] as number;
      if (id >= COMMON_WORDS) {
        this.markTextsWith(id, notes);
        continue;
      }
      let common = commonWords.get(id);
      if (!common) {
        const own = new Int32Array(notes.length);
        this.markTextsWith(id, own);
        commonWords.set(id, (common = toCandidates(own)));
      }
      addAll(notes, common);
    }
  }

  /** Marks the notes with a text that holds the word and is accepted. */
  markTextsWith(wordId: number, notes: NoteSet, accepts?: (text: string) => boolean): void {
    const { links, texts, firstSlot } = this;
    for (let link = this.firstText[wordId] as number; link !== END;) {
      const id = links[link] as number;
      link = links[link + 1] as number;
      if (accepts && !accepts(texts[id] as string)) continue;
      for (let next = firstSlot[id] as number; next !== END; next = links[next + 1] as number) {
        const slot = links[next] as number;
        (notes[slot >> 5] as number) |= 1 << slot;
      }
    }
  }

  /** For queries made only of punctuation, which normalised text has lost. */
  markLiteral(literal: string, notes: NoteSet): void {
    const { links, firstSlot } = this;
    this.originals.forEach((original, id) => {
      if (!original.includes(literal)) return;
      for (let next = firstSlot[id] as number; next !== END; next = links[next + 1] as number) {
        addSlot(notes, links[next] as number);
      }
    });
  }
}
