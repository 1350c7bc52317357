import fc from 'fast-check';
import { EMPTY_ADDRESS } from '../notes/note';
import { isValidUrl, linkFor, mapsLink } from './links';

test.each([
  ['url', 'absher.sa', 'https://absher.sa'],
  ['url', ' HTTP://example.com/a b?c#d', 'http://example.com/a%20b?c#d'],
  ['url', '192.168.1.1', 'http://192.168.1.1'],
  ['url', '١٩٢.١٦٨.١.١:8080/admin', 'http://192.168.1.1:8080/admin'],
  ['url', 'موقع.السعودية', 'https://موقع.السعودية'],
  ['url', 'http://[::1]:80/', 'http://[::1]:80/'],
  ['url', 'ssh://git@example.com', undefined],
  ['phone', '\u202a+966 (0)55-000 1111\u202c', 'tel:+966550001111'],
  ['phone', '٠١١ ٤٠٠ ٠٠٠٠ ext. 12', 'tel:0114000000,12'],
  ['phone', '*166#', 'tel:*166%23'],
  ['phone', 'ask Sara', undefined],
  ['email', 'a@example.com?bcc=b', 'mailto:a@example.com%3Fbcc%3Db'],
  ['text', 'https://example.com', 'https://example.com'],
  ['secret', 'https://example.com', undefined],
])('the %s %j links to %s', (type, value, href) => {
  expect(linkFor({ type, value })?.href).toBe(href);
});

test.each([
  'javascript:alert(1)',
  'JavaScript://example.com/%0aalert(1)',
  'java\nscript:alert(1)',
  'data:text/html,x',
  'file:///etc/hosts',
  'not a url',
  'word',
  'http://',
  '999.1.1.1',
  'example.com:99999',
  'a..b',
  '',
])('%j is neither valid nor opened', (value) => {
  expect(isValidUrl(value)).toBe(false);
  expect(linkFor({ type: 'url', value })).toBeNull();
});

test('any web address is valid, and any link has one of four schemes', () => {
  fc.assert(fc.property(fc.webUrl({ withQueryParameters: true }), isValidUrl), { seed: 1 });
  const pieces = fc.constantFrom(...'javascript : // a.b @ \\ 123 http \ud800 ?'.split(' '));
  const types = fc.constantFrom('url', 'phone', 'email', 'text');
  fc.assert(
    fc.property(types, fc.string({ unit: pieces, maxLength: 5 }), (type, value) =>
      /^(https?:\/\/|tel:|mailto:)/.test(linkFor({ type, value })?.href ?? 'tel:'),
    ),
    { seed: 1, numRuns: 3000 },
  );
});

test('an address goes to the map as one search term', () => {
  const address = { ...EMPTY_ADDRESS, line1: 'A & B St', line2: 'Flat 2', city: 'جدة' };
  expect(new URL(mapsLink(address)).searchParams.get('query')).toBe('A & B St, جدة');
  expect(new URL(mapsLink(address, 'apple')).searchParams.get('q')).toBe('A & B St, جدة');
  expect(mapsLink(EMPTY_ADDRESS)).toBeNull();
});
