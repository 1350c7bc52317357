import fc from 'fast-check';
import { compact, normalize, originalRange } from './normalize';

test.each([
  ['Crème BRÛLÉE, Straße', 'creme brulee strasse'],
  ['مُحَمَّـــد', 'محمد'],
  ['أحمد إقامة آمنة ٱلله', 'احمد اقامه امنه الله'],
  ['مستشفى', 'مستشفي'],
  ['مسئول مسؤول', 'مسوول مسوول'],
  ['کریم', 'كريم'],
  ['ﻣﺤﻤﺪ ﻻ', 'محمد لا'],
  ['٠١٢ ۳۴۵-6', '0123456'],
  ['\u200fWi-Fi\u200e', 'wi fi'],
  ['Driver’s  licence\n', 'drivers licence'],
  ['key🔑👍🏽', 'key 🔑 👍'],
])('%s becomes %s', (text, normalized) => expect(normalize(text)).toBe(normalized));

const tricky = fc.constantFrom(..."aZß İΣé\u0301-'1٢۳ .\nئوةأـ\u064e\u200fﻻﷲ½™🔑\ud83d");
const texts = fc.oneof(
  fc.string({ unit: tricky, maxLength: 30 }),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code)) }),
);
const holds = (...property) => fc.assert(fc.property(...property), { seed: 4, numRuns: 2000 });

test('normalising twice changes nothing', () => {
  holds(texts, (text) => normalize(normalize(text)) === normalize(text));
});

test('composed and decomposed text are normalised alike', () => {
  holds(
    fc.string({ unit: tricky }),
    (text) => normalize(text.normalize('NFD')) === normalize(text),
  );
});

test('the compact form is the normalised one without spaces', () => {
  holds(texts, (text) => compact(text) === normalize(text).replaceAll(' ', ''));
});

test('a range carried back holds the same letters, and little more', () => {
  holds(texts, fc.nat(), fc.nat(), (text, from, length) => {
    const normalized = normalize(text);
    const start = from % (normalized.length + 1);
    const end = Math.min(normalized.length, start + 1 + (length % 6));
    const wanted = normalized.slice(start, end).replaceAll(' ', '');
    fc.pre(wanted !== '');
    const range = originalRange(text, normalized, { start, end });
    const characters = [...text.slice(range.start, range.end)];
    // Cut off from its waw, a hamza seat reads as ي.
    expect(compact(characters.join('')).replaceAll('ي', 'و')).toContain(
      wanted.replaceAll('ي', 'و'),
    );
    expect(compact(characters[0])).not.toBe('');
    expect(compact(characters.slice(1, -1).join('')).length).toBeLessThan(wanted.length + 2);
  });
});
