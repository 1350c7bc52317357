/** Links that are safe to open. `URL` is not used: it differs between phones, Node and browsers. */
import { toLatinDigits, withoutDirectionMarks } from '../characters';
import { addressLines, type Address, type Field } from '../notes/note';

/** RFC 3986: scheme, user, host, port and the rest. */
const URL_PARTS =
  /^(?:([a-z][a-z\d+.-]*):\/\/([^\s/?#@\\]*@)?)?(\[[\da-f:.]+\]|[^\s/?#:@]+)(?::(\d{1,5}))?([/?#].*)?$/i;
const HOST_LABEL = /^[\w\u00a1-\u1fff\u3040-\ud7ff-]{1,63}$/;
const CODE_SCHEMES = ['javascript', 'vbscript', 'data', 'blob'];
const EMAIL = /^[^\s@]+@[^\s@]+$/;
const DIALABLE = /^\+?[\d*#]{3,20}(?:[,;]+\d*#?)?$/;
const EXTENSION = /(?:extension|ext|x|تحويلة)/i;
const HIGHEST_PORT = 65_535;

const tidy = (value: string): string => withoutDirectionMarks(value).trim();

function isHost(host: string, hasScheme: boolean): boolean {
  if (host.startsWith('[')) return host.includes(':');
  const labels = host.replace(/\.$/, '').split('.');
  if (/^\d+$/.test(labels.at(-1) ?? '')) {
    return labels.length === 4 && labels.every((part) => /^\d{1,3}$/.test(part) && +part < 256);
  }
  const isNamed = hasScheme || labels.length > 1 || host.toLowerCase() === 'localhost';
  return isNamed && labels.every((label) => HOST_LABEL.test(label));
}

function parseUrl(value: string): { scheme: string; href: string } | null {
  const [, written, user = '', typedHost = '', port, rest = ''] = URL_PARTS.exec(tidy(value)) ?? [];
  const host = toLatinDigits(typedHost);
  if (!isHost(host, written !== undefined) || Number(port ?? 0) > HIGHEST_PORT) return null;
  // Routers and other devices at home rarely have a certificate.
  const isLocal = /^(\[.*|[\d.]+|localhost|.*\.local)$/i.test(host);
  const scheme = written?.toLowerCase() ?? (isLocal ? 'http' : 'https');
  if (CODE_SCHEMES.includes(scheme)) return null;
  const href = `${scheme}://${user}${host}${port ? `:${port}` : ''}${rest.replace(/\s/g, '%20')}`;
  return { scheme, href };
}

/** The scheme may be left out. Others than the web's, such as `ssh://`, are valid but never opened. */
export const isValidUrl = (value: string): boolean => parseUrl(value) !== null;

function webLink(value: string): string | null {
  const url = parseUrl(value);
  return url?.scheme === 'http' || url?.scheme === 'https' ? url.href : null;
}

function phoneLink(value: string): string | null {
  const number = toLatinDigits(tidy(value))
    .replace(EXTENSION, ',')
    .replace(/^(\+\d{1,3} ?)\(0\)/, '$1')
    .replace(/[\s().\u2010-\u2015-]/g, '');
  return DIALABLE.test(number) ? `tel:${number.replaceAll('#', '%23')}` : null;
}

/** A lone surrogate would make `encodeURIComponent` throw. */
const encoded = (text: string): string =>
  encodeURIComponent(Array.from(text, (char) => char.replace(/^[\ud800-\udfff]$/, '')).join(''));

function mailLink(value: string): string | null {
  const address = tidy(value);
  return EMAIL.test(address) ? `mailto:${address.split('@').map(encoded).join('@')}` : null;
}

export interface FieldLink {
  readonly action: 'open' | 'call' | 'email';
  readonly href: string;
}

const link = (action: FieldLink['action'], href: string | null): FieldLink | null =>
  href === null ? null : { action, href };

/** Only ever http, https, tel or mailto, and never for a secret. */
export function linkFor({ type, value }: Pick<Field, 'type' | 'value'>): FieldLink | null {
  if (type === 'url') return link('open', webLink(value));
  if (type === 'phone') return link('call', phoneLink(value));
  if (type === 'email') return link('email', mailLink(value));
  return type === 'text' && /^https?:\/\/\S+$/i.test(value) ? link('open', webLink(value)) : null;
}

const MAP_SEARCHES = {
  apple: 'https://maps.apple.com/?q=',
  google: 'https://www.google.com/maps/search/?api=1&query=',
};

/** Null for an empty address. The unit or floor is left out, since it only misleads a map. */
export function mapsLink(
  address: Address,
  maps: keyof typeof MAP_SEARCHES = 'google',
): string | null {
  const place = addressLines({ ...address, line2: '' }).join(', ');
  return place === '' ? null : MAP_SEARCHES[maps] + encoded(place);
}
