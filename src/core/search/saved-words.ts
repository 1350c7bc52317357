import { append } from './collections';
import { closeForms, formsAfterPreposition, looseForms, withoutArticle } from './morphology';
import { isSameName, skeletonOf } from './names';
import { readingOf } from './synonyms';
import { WordList } from './word-list';

const LONGEST_WORD = 24;
const NONE: readonly string[] = [];

/** The words of all notes, filed by what they may stand for. Secrets never come here. */
export class SavedWords {
  /** Without their articles. */
  readonly list = new WordList();
  private readonly seen = new Set<string>();
  private readonly byForm = new Map<string, string[]>();
  private readonly bySkeleton = new Map<string, string[]>();

  readonly add = (word: string): void => {
    if (word.length > LONGEST_WORD || this.seen.has(word)) return;
    this.seen.add(word);
    this.list.add(withoutArticle(word));
    const forms = closeForms(word).concat(looseForms(word), formsAfterPreposition(word));
    for (const form of forms) append(this.byForm, form, word);
    const skeleton = skeletonOf(word);
    if (skeleton !== '') append(this.bySkeleton, skeleton, word);
  };

  /** The saved words that are forms of `key`; with `loosely`, also those that only may be. */
  formsOf(key: string, loosely: boolean): readonly string[] {
    const words = this.byForm.get(key);
    if (!words) return NONE;
    return words.filter((word) => readingOf(word)[loosely ? 'possible' : 'sure'].includes(key));
  }

  spellingsOf(name: string): string[] {
    return (this.bySkeleton.get(skeletonOf(name)) ?? NONE).filter(
      (word) => isSameName(name, word) && !readingOf(word).ordinary,
    );
  }
}
