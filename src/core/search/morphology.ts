/** Light stemming of normalised words. It proposes forms; the vocabulary says which are real. */
import affixes from './affixes.json';

/** "the", alone or after "and", "with", "like" or "for". */
const ARTICLE = '(?:[وف]?[بك]?ال|و?لل)(?:ال)?(?=[^ ]{2})';
const FIRST_ARTICLE = new RegExp(`^${ARTICLE}`);
const LATER_ARTICLES = new RegExp(` ${ARTICLE}`, 'g');
const PREPOSITION = /^[وبلفك](?=...)/;
const SHORTEST_STEM = 3;

export const FUNCTION_WORDS: ReadonlySet<string> = new Set(affixes.functionWords);

export const isArabic = (word: string): boolean => word >= '\u0621' && word < '\u064b';

export const withoutArticle = (word: string): string =>
  isArabic(word) ? word.replace(FIRST_ARTICLE, '') : word;

/** Of every word that follows a space. */
export const withoutArticles = (text: string): string => text.replace(LATER_ARTICLES, ' ');

export const withoutPreposition = (word: string): string => word.replace(PREPOSITION, '');

/** Turns a table of "ending → what replaces it" into a function that lists a word's stems. */
function stemmer(endings: Readonly<Record<string, string[]>>): (word: string) => string[] {
  const table = new Map(Object.entries(endings));
  return (word) => {
    const stems: string[] = [];
    for (let cut = Math.max(2, word.length - 5); cut < word.length; cut++) {
      const replacements = table.get(word.slice(cut));
      if (!replacements) continue;
      for (const ending of replacements) {
        if (cut + ending.length >= SHORTEST_STEM) stems.push(word.slice(0, cut) + ending);
      }
    }
    return stems;
  };
}

const inflectedFrom = stemmer(affixes.inflections);
const derivedFrom = stemmer(affixes.derivations);

/** The same word without its article, plural or possessive. */
export function closeForms(word: string): string[] {
  const bare = withoutArticle(word);
  const forms = bare === word ? [word] : [word, bare];
  return affixes.notPlurals.includes(bare) || bare.endsWith('ss')
    ? forms
    : forms.concat(inflectedFrom(bare));
}

/** Forms that may be another word altogether: مكتبة (library) is not مكتب (office). */
export function looseForms(word: string): string[] {
  const forms = derivedFrom(withoutArticle(word));
  // "shipp-ing", "cancell-ed"
  for (const form of forms.slice()) {
    if (form.length > SHORTEST_STEM && form.at(-1) === form.at(-2)) forms.push(form.slice(0, -1));
  }
  return forms;
}

/** If the first letter is a preposition. In بطاقة (card) it is not: طاقة is energy. */
export function formsAfterPreposition(word: string): string[] {
  const rest = withoutPreposition(word);
  if (rest === word || withoutArticle(word) !== word) return [];
  return [rest, ...inflectedFrom(rest), ...derivedFrom(rest)];
}

/** Longer words that the vocabulary may list in place of this stem. */
export const longerForms = (stem: string): string[] =>
  (isArabic(stem) ? affixes.arabicEndings : affixes.englishEndings).map(
    (ending) => (/^[اi]/.test(ending) ? stem.replace(/[هe]$/, '') : stem) + ending,
  );

/** Moves a word's root from one pattern into another. Digits stand for the root's three letters. */
function recast(word: string, from: string, to: string): string[] {
  const fits =
    word.length === from.length &&
    Array.from(from).every((each, at) => each < 'a' || each === word[at]);
  return fits && isArabic(word)
    ? [to.replace(/\d/g, (digit) => word.charAt(from.indexOf(digit)))]
    : [];
}

/** What the passive participle of a verbal noun may be: تثبيت (install) gives مثبت (installed). */
export const participlesOf = (noun: string): string[] =>
  affixes.participles.flatMap(([from = '', to = '']) => recast(noun, from, to));

export const verbalNounsOf = (participle: string): string[] =>
  affixes.participles.flatMap(([to = '', from = '']) => recast(participle, from, to));
