const REMEMBERED_PARTS = 128;

/** Words in one string, so that the engine's native `indexOf` does the scanning. */
export class WordList {
  readonly words: string[] = [];
  private joined = ' ';
  private joinedWords = 0;
  private length = 0;
  /** Where the space before each word stands in `joined`, and last the closing one. */
  private readonly starts = [0];
  private readonly answers = new Map<string, readonly number[]>();

  add(word: string): void {
    this.words.push(word);
    this.starts.push((this.length += word.length + 1));
  }

  /** The words that contain `part`. A space at either end of it stands for the word's edge. */
  containing(part: string): string[] {
    return this.idsContaining(part).map((id) => this.words[id] as string);
  }

  idsContaining(part: string): readonly number[] {
    if (this.words.length > this.joinedWords) this.catchUp();
    let ids = this.answers.get(part);
    if (!ids) {
      ids = this.narrowed(part) ?? this.scan(part);
      if (this.answers.size >= REMEMBERED_PARTS) this.answers.clear();
      this.answers.set(part, ids);
    }
    return ids;
  }

  private catchUp(): void {
    this.joined += `${this.words.slice(this.joinedWords).join(' ')} `;
    this.joinedWords = this.words.length;
    this.answers.clear();
  }

  /** One more keystroke can only take words away from those that the last one found. */
  private narrowed(part: string): number[] | undefined {
    const { words } = this;
    // Looking for a space first would stop at every word, so a longer start is found as a part.
    const before =
      part.startsWith(' ') && part.length > 3
        ? this.idsContaining(part.slice(1))
        : this.answers.get(part.slice(0, -1));
    if (!before || part.endsWith(' ')) return undefined;
    if (part.length <= 3 && before.length * 32 > words.length) return undefined;
    const start = part.startsWith(' ') && part.slice(1);
    return before.filter((id) =>
      start ? (words[id] as string).startsWith(start) : (words[id] as string).includes(part),
    );
  }

  private scan(part: string): number[] {
    const { joined, starts } = this;
    const ids: number[] = [];
    const last = starts.length - 1;
    let id = 0;
    for (let at = joined.indexOf(part); at >= 0 && at < joined.length - 1;) {
      // Gallops forward to the word at `at`: few steps whether matches are near or far apart.
      let step = 1;
      for (; id + step < last && (starts[id + step] as number) <= at; step *= 4) id += step;
      while ((step >>= 1) > 0) {
        if (id + step < last && (starts[id + step] as number) <= at) id += step;
      }
      ids.push(id);
      at = joined.indexOf(part, starts[++id]);
    }
    return ids;
  }
}
