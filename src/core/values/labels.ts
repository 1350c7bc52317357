/** What an English or Arabic label says about its value. The phrases are model-written. */
import { toLatinDigits } from '../characters';
import { ADDRESS_PARTS, type AddressPart, type FieldType, type ImportantDate } from '../notes/note';
import { labelled } from '../transfer/meanings';
import PHRASES from './label-meanings.json';
import { isValidUrl, linkFor } from './links';
import { isOtpLink } from './otp-link';
import { spacedWords } from './spaced-words';

export type Meaning = keyof typeof PHRASES.wholeLabel | keyof typeof PHRASES.anywhere;

const LONGEST_LABEL = 200;
const SECRETS: readonly (Meaning | null)[] = [
  'password',
  'routerPassword',
  'pin',
  'securityCode',
  'secret',
];
const DATES: readonly Meaning[] = ['expiry', 'anniversary', 'birthDate', 'issueDate', 'date'];

/** The importers' word lists say what type a label stands for. The phrases here are finer. */
const BY_KIND: Readonly<Record<string, Meaning>> = {
  secret: 'secret',
  expiry: 'expiry',
  date: 'date',
  email: 'email',
  phone: 'phone',
  url: 'website',
};

const keyed = (table: Record<string, string>): [Meaning, string[]][] =>
  Object.entries(table).map(([name, list]) => [name as Meaning, list.split('|').map(spacedWords)]);

let tables: Record<keyof typeof PHRASES, [Meaning, string[]][]> | undefined;

/** Earlier entries win: "Email password" is a password, and "Card expiry" an expiry. */
export function meaningOf(typed: string): Meaning | null {
  tables ??= { wholeLabel: keyed(PHRASES.wholeLabel), anywhere: keyed(PHRASES.anywhere) };
  const label = typed.slice(0, LONGEST_LABEL);
  const words = spacedWords(label);
  const whole = tables.wholeLabel.find(([, phrases]) => phrases.includes(words));
  if (whole) return whole[0];
  const found = tables.anywhere
    .filter(([, phrases]) => phrases.some((phrase) => words.includes(phrase)))
    .map(([meaning]) => meaning);
  const { kind, otherwise } = labelled(label);
  // A card number is a secret too, but one that can be checked.
  const broad = found.includes('card') ? [] : [BY_KIND[otherwise ?? ''], BY_KIND[kind]];
  if (kind === 'expiry') broad.push('expiry');
  return tables.anywhere.find(([it]) => found.includes(it) || broad.includes(it))?.[0] ?? null;
}

export const namesSecret = (label: string): boolean => SECRETS.includes(meaningOf(label));

export const addressPartOf = (label: string): AddressPart | null => {
  const meaning = meaningOf(label);
  return ADDRESS_PARTS.find((part) => part === meaning) ?? null;
};

/** Null unless the label names a date. */
export function dateKindOf(label: string): Pick<ImportantDate, 'kind' | 'yearly'> | null {
  const meaning = meaningOf(label);
  if (meaning === null || !DATES.includes(meaning)) return null;
  return { kind: meaning === 'expiry' ? 'expiry' : 'important', yearly: meaning === 'anniversary' };
}

/** A guess that the editor accepts: a value gets a link type only if it is such a link. */
export function fieldTypeOf(label: string, value: string): FieldType {
  const meaning = meaningOf(label);
  if (SECRETS.includes(meaning)) return 'secret';
  if (isOtpLink(value)) return 'secret';
  if (meaning === 'card' && /^[\d -]{12,}$/.test(toLatinDigits(value))) return 'secret';
  if (value.includes('\n')) return 'multiline';
  if ((meaning === 'website' || /^(https?:\/\/|www\.)/i.test(value)) && isValidUrl(value)) {
    return 'url';
  }
  if (meaning === 'email' && linkFor({ type: 'email', value })) return 'email';
  if (/^[\w.+-]{1,64}@[\w-]+(\.[\w-]+)+$/.test(value)) return 'email';
  const isPhone = meaning === 'phone' || /^\+\d[\d ()-]{7,}$/.test(toLatinDigits(value));
  return isPhone && linkFor({ type: 'phone', value }) ? 'phone' : 'text';
}
