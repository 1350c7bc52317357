import { append } from './collections';
import { isArabic, withoutArticle, withoutPreposition } from './morphology';
import { isRomanized, romanizedHeads, skeletonOf } from './names';
import { readingOf } from './synonyms';

const LETTERS_ONLY = /^\D{2,24}$/;
/** No ending reaches into a word's first two letters, and hardly one into its third. */
const HEAD = 3;
const SHORTEST_NAME = 4;
/** "Alqahtani", "Elmasry" */
const JOINED_ARTICLE = /^[ae]l(?=....)/;
const NONE: readonly string[] = [];

const latinForms = (word: string): string[] =>
  JOINED_ARTICLE.test(word) ? [word, word.slice(2)] : [word];

/**
 * The words of all notes, filed by their first letters. What a word may stand for is worked out
 * only when a query comes near it. Secrets never come here.
 */
export class SavedWords {
  private readonly byHead = new Map<string, string[]>();
  private readonly arabicBySkeleton = new Map<string, string[]>();

  readonly add = (word: string): void => {
    if (word < 'a') return;
    if (!isArabic(word)) return append(this.byHead, word.slice(0, HEAD), word);
    const bare = withoutArticle(word);
    append(this.byHead, bare.slice(0, HEAD), word);
    if (word.length >= SHORTEST_NAME) append(this.arabicBySkeleton, skeletonOf(bare), bare);
    const rest = bare === word ? withoutPreposition(word) : word;
    if (rest !== word) append(this.byHead, rest.slice(0, HEAD), word);
  };

  /** The saved words that are forms of `key`; with `loosely`, also those that only may be. */
  formsOf(key: string, loosely: boolean): readonly string[] {
    let words = this.byHead.get(key.slice(0, HEAD));
    // فئة becomes فئات and فئتي.
    if (key.length === HEAD && key.endsWith('ه')) {
      words = ['ه', 'ا', 'ت'].flatMap((last) => this.byHead.get(key.slice(0, 2) + last) ?? NONE);
    }
    if (!words) return NONE;
    const stem = key.slice(0, Math.max(2, key.length - 2));
    return words.filter(
      (word) =>
        word === key ||
        (word.includes(stem) && readingOf(word)[loosely ? 'possible' : 'sure'].includes(key)),
    );
  }

  /** The same name in the other script, without its article. */
  spellingsOf(name: string): string[] {
    if (name.length < SHORTEST_NAME || !LETTERS_ONLY.test(name)) return [];
    const spellings: string[] = [];
    if (isArabic(name)) {
      const bare = withoutArticle(name);
      const skeleton = skeletonOf(bare);
      const isSame = (latin: string): boolean =>
        skeletonOf(latin) === skeleton && isRomanized(bare, latin);
      const addIfSame = (word: string): void => {
        if (latinForms(word).some(isSame)) spellings.push(word);
      };
      if (skeleton.length > 1) {
        const heads = romanizedHeads(bare);
        for (const head of Array.from(heads)) heads.add(`al${head[0]}`).add(`el${head[0]}`);
        heads.forEach((head) => this.byHead.get(head)?.forEach(addIfSame));
      }
    } else {
      for (const latin of latinForms(name)) {
        const skeleton = skeletonOf(latin);
        const arabic = (skeleton.length > 1 && this.arabicBySkeleton.get(skeleton)) || NONE;
        spellings.push(...arabic.filter((word) => isRomanized(word, latin)));
      }
    }
    return spellings.filter((word) => !readingOf(word).ordinary);
  }
}
