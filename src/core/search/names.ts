/** Names across scripts. Arabic leaves short vowels out, so names are filed by their consonants. */
import { isArabic, withoutArticle } from './morphology';
import romanization from './romanization.json';

const ROMANIZATION: Readonly<Record<string, string>> = romanization;

/** Consonants that one script may write for another share a class. Weak letters have none. */
const CLASSES = ['bpب', 'tdszcتثدذزسشصضطظ', 'jgkqجخغقك', 'fvف', 'rر', 'lل', 'mم', 'nن'];
const CLASS_OF = new Map(
  CLASSES.flatMap((letters, id) => Array.from(letters, (letter) => [letter, String(id)] as const)),
);

const respell = (latin: string): string =>
  latin.replace(/ph|x|c(?![eihy])/g, (found) => ({ ph: 'f', x: 'ks' })[found] ?? 'k');

/** Equal for both spellings of a name. Empty when too little is left to tell names apart. */
export function skeletonOf(word: string): string {
  const letters = isArabic(word) ? withoutArticle(word) : respell(word);
  let skeleton = '';
  let previous: string | undefined;
  for (let at = 0; at < letters.length; at++) {
    const sound = CLASS_OF.get(letters[at] as string);
    if (sound === undefined || sound === previous) continue;
    skeleton += previous = sound;
  }
  return skeleton.length < 2 || word.length < 4 ? '' : skeleton;
}

/** Whether one word, letter by letter, is a way to write the other in the other script. */
export function isSameName(one: string, other: string): boolean {
  if (isArabic(one) === isArabic(other)) return false;
  const [arabic, latin] = isArabic(one) ? [one, other] : [other, one];
  const letters = Array.from(withoutArticle(arabic), (letter) => ROMANIZATION[letter] ?? '-');
  const pattern = letters.filter(Boolean).map((letter) => `(?:${letter}){1,2}[aeiouy]{0,2}`);
  const opening = /^[عء]/.test(withoutArticle(arabic)) ? '[aeiou]{1,2}' : '';
  return new RegExp(`^${opening}${pattern.join('')}h?$`).test(respell(latin));
}
