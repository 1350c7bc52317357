import { EMOJI_CATEGORIES, searchEmoji } from './emoji';

const all = EMOJI_CATEGORIES.flatMap(({ emojis }) => emojis);
const chars = (query) => searchEmoji(query).map(({ char }) => char);

test('every emoji is listed once, with a name in each language', () => {
  expect(new Set(all.map(({ char }) => char)).size).toBe(all.length);
  expect(all.length).toBeGreaterThan(1800);
  expect(all.filter(({ name }) => !name.en || !name.ar)).toEqual([]);
});

test('skin tones and emoji newer than version 14 are left out', () => {
  expect(all.filter(({ char }) => /\p{Emoji_Modifier}|🫨|🩷/u.test(char))).toEqual([]);
  expect(chars('identification card')).toEqual(['🪪']);
});

test.each([
  ['key', '🔑'],
  ['مفتاح', '🔑'],
  ['السياره', '🚗'],
  ['car', '🚗'],
  ['saudi', '🇸🇦'],
  ['السعودية', '🇸🇦'],
  ['credit ca', '💳'],
  ['🚗', '🚗'],
])('"%s" finds %s among the first ten', (query, char) => {
  expect(chars(query).slice(0, 10)).toContain(char);
});

test('a blank or unknown query finds nothing', () => {
  expect([...chars(' '), ...chars('qqqq')]).toEqual([]);
});
