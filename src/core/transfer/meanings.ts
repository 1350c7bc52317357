/** What a column, key or label in someone else's file stands for, in English or Arabic. */
import { withoutDirectionMarks } from '../characters';
import type { Bilingual, Language } from '../language';
import { ADDRESS_PARTS, type AddressPart, type FieldType } from '../notes/note';
import PHRASES from '../values/label-meanings.json';
import TELLING_WORDS from './data/telling-words.json';
import TERMS from './data/terms.json';

export type DateKind = 'expiry' | 'birthday' | 'date';
export type ValueKind = FieldType | DateKind;

export interface Meaning {
  /** The same in every language, so that the ids derived from it are too. */
  readonly key: string;
  readonly label: string | Bilingual;
  readonly kind: ValueKind | AddressPart;
  /** What a value that is not a date arrives as. */
  readonly otherwise?: FieldType;
}

export const labelIn = (label: Meaning['label'], language: Language): string =>
  typeof label === 'string' ? label : label[language];

export const isDateKind = (kind: string): kind is DateKind =>
  kind === 'expiry' || kind === 'birthday' || kind === 'date';

export const isAddressPart = (kind: string): kind is AddressPart =>
  ADDRESS_PARTS.some((part) => part === kind);

const wordsOf = (name: string): string[] =>
  withoutDirectionMarks(name)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\u0640|[\u064b-\u0652]/g, '')
    .replace(/[أإآ]/g, 'ا')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي')
    .split(/[\s!-/:-@[-`{-~،؛؟]+/)
    .map((word) => word.replace(/^(?:ال|لل)(?=..)/, ''))
    .filter(Boolean);

/** Equal for `Card Number`, `card_number` and `cardNumber`, and for Arabic spelling variants. */
export const nameKey = (name: string): string => wordsOf(name).join('');

const termOf = (key: string, { kind, en, ar }: Bilingual & { kind: string }): Meaning => ({
  key,
  label: { en, ar },
  kind: kind as Meaning['kind'],
});

export type Term = keyof typeof TERMS;
export const term = (key: Term): Meaning => termOf(key, TERMS[key]);

const KNOWN = new Map(
  Object.entries(TERMS).flatMap(([key, entry]) =>
    [key, entry.en, entry.ar, ...('names' in entry ? entry.names : [])].map(
      (name) => [nameKey(name), termOf(key, entry)] as const,
    ),
  ),
);

const SPELLINGS = new Map(
  Object.values(TERMS)
    .flatMap((entry) => [entry.en, ...('names' in entry ? entry.names : [])])
    .map((name) => [name.toLowerCase(), name.charAt(0).toUpperCase() + name.slice(1)]),
);

const phrase = (name: string): string => ` ${wordsOf(name).join(' ')} `;

/** `values/labels.ts` tells these apart, and asks here for the rest. So a phrase is listed once. */
const FINER: Partial<Record<string, readonly (keyof typeof PHRASES.anywhere)[]>> = {
  secret: ['routerPassword', 'password', 'pin', 'securityCode', 'secret'],
  expiry: ['expiry'],
  birthday: ['anniversary', 'birthDate'],
  date: ['issueDate', 'date'],
};

const { notDate, ...WORDS } = TELLING_WORDS;
const NOT_DATE = notDate.map(phrase);

const TELLING = Object.entries(WORDS).map(([kind, names]) => ({
  kind: kind as ValueKind,
  phrases: [
    ...names,
    ...(FINER[kind] ?? []).flatMap((finer) => PHRASES.anywhere[finer].split('|')),
  ].map(phrase),
}));

/** `wifiPassword2` reads as `wifi Password 2`. */
const spaced = (name: string): string => name.replace(/([a-z])([A-Z\d])|([A-Z])(\d)/g, '$1$3 $2$4');

function guess(name: string): Pick<Meaning, 'kind' | 'otherwise'> {
  const text = phrase(name) + phrase(spaced(name));
  const has = (phrases: readonly string[]): boolean =>
    phrases.some((words) => text.includes(words));
  // A "Renewal fee" of 12.50 is not December 2050.
  const kinds = TELLING.filter(
    ({ kind, phrases }) => has(phrases) && !(isDateKind(kind) && has(NOT_DATE)),
  ).map(({ kind }) => kind);
  // "Password expiry" is a date, but a value there that is not one may be a password.
  const otherwise = kinds.includes('secret') ? 'secret' : 'text';
  return { kind: kinds.find(isDateKind) ?? kinds[0] ?? 'text', otherwise };
}

/** Files repeat a few labels many times over. */
function remembered(find: (name: string) => Meaning): (name: string) => Meaning {
  const REMEMBERED = 500;
  const found = new Map<string, Meaning>();
  return (name) => {
    if (found.size > REMEMBERED) found.clear();
    const meaning = found.get(name) ?? find(name);
    found.set(name, meaning);
    return meaning;
  };
}

/** A label that a person chose. It keeps their words, and is never part of the address. */
export const labelled = remembered((name) => {
  const key = nameKey(name);
  if (!name.trim()) return term('value');
  const known = KNOWN.get(key);
  if (!known) return { key, label: name.trim(), ...guess(name) };
  // `PASSWORD` and `password` read as `Password`. Any other spelling is the person's own.
  const isOneCase = name === name.toUpperCase() || name === name.toLowerCase();
  const spelling = isOneCase ? SPELLINGS.get(name.trim().toLowerCase()) : undefined;
  return {
    key,
    label: spelling ?? name.trim(),
    kind: isAddressPart(known.kind) ? 'text' : known.kind,
  };
});

/** A name that another app's format chose. One that is known is labelled in the user's language. */
export const named = remembered((name) => KNOWN.get(nameKey(name)) ?? labelled(name));

/** Whether the name says anything about what stands under it. */
export const isTelling = (name: string): boolean =>
  KNOWN.has(nameKey(name)) || guess(name).kind !== 'text';

/** A custom field, of the kind that the file gives it or else of the kind its label suggests. */
export const custom = (label: string, kind?: ValueKind): Meaning => {
  const meaning = labelled(label);
  if (!kind || (kind === 'date' && isDateKind(meaning.kind))) return meaning;
  return { ...meaning, kind };
};

/** A custom field in a file that does not say which were hidden. It may have been, so it is now. */
export function perhapsHidden(label: string, value = ''): Meaning {
  const meaning = labelled(label);
  if (/^(?:true|false)$/.test(value)) return meaning;
  const isPlain = meaning.kind === 'text' || meaning.kind === 'multiline';
  return isPlain ? { ...meaning, kind: 'secret' } : { ...meaning, otherwise: 'secret' };
}
