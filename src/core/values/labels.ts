/** What an English or Arabic label says about its value. The phrases are model-written. */
import { toLatinDigits } from '../characters';
import { ADDRESS_PARTS, type AddressPart, type FieldType, type ImportantDate } from '../notes/note';
import { normalize } from '../search/normalize';
import PHRASES from './label-meanings.json';
import { isValidUrl, linkFor } from './links';
import { isOtpLink } from './otp-link';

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

/** Folded words between spaces, without the Arabic article; camelCase counts as two words. */
export function labelKey(label: string): string {
  const spaced = label.slice(0, LONGEST_LABEL).replace(/([a-z])([A-Z])/g, '$1 $2');
  const words = normalize(spaced).match(/[a-z\d\u00c0-\u05ff\u0621-\u1fff\u3040-\ud7ff]+/g) ?? [];
  return ` ${words.map((word) => word.replace(/^(?:ال|لل)(?=..)/, '')).join(' ')} `;
}

const keyed = (table: Record<string, string>): [string, Meaning][] =>
  Object.entries(table).flatMap(([meaning, phrases]) =>
    phrases.split('|').map((phrase): [string, Meaning] => [labelKey(phrase), meaning as Meaning]),
  );

let tables: { wholeLabel: Map<string, Meaning>; anywhere: [string, Meaning][] } | undefined;

/** Earlier entries win: "Email password" is a password, and "Card expiry" an expiry. */
export function meaningOf(label: string): Meaning | null {
  tables ??= { wholeLabel: new Map(keyed(PHRASES.wholeLabel)), anywhere: keyed(PHRASES.anywhere) };
  const key = labelKey(label);
  const found = tables.wholeLabel.get(key) ?? tables.anywhere.find(([it]) => key.includes(it))?.[1];
  // "WhatsApp" and "PassWord" are single words.
  return found ?? (/[a-z][A-Z]/.test(label) ? meaningOf(label.toLowerCase()) : null);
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
