/** Words in one string, so that the engine's native `indexOf` does the scanning. */
export class WordList {
  private joined = ' ';
  private pending: string[] = [];

  add(word: string): void {
    this.pending.push(word);
  }

  /** The words that contain `part`. A space at either end of it stands for the word's edge. */
  containing(part: string): string[] {
    if (this.pending.length > 0) {
      this.joined += `${this.pending.join(' ')} `;
      this.pending = [];
    }
    const { joined } = this;
    const words: string[] = [];
    for (let at = joined.indexOf(part); at >= 0 && at < joined.length - 1;) {
      const end = joined.indexOf(' ', at + 1);
      words.push(joined.slice(joined.lastIndexOf(' ', at) + 1, end));
      at = joined.indexOf(part, end);
    }
    return words;
  }
}
