import { readdirSync } from 'node:fs';
import { foldLetters, normalize } from '../normalize';
import { NAME_GROUPS, WORD_GROUPS } from './groups';

const groups = [...WORD_GROUPS, ...NAME_GROUPS];

test('there are at least 1,500 different groups', () => {
  expect(new Set(groups).size).toBeGreaterThanOrEqual(1500);
});

test('every topic file is loaded', () => {
  const files = readdirSync(__dirname).filter((file) => file.endsWith('.json'));
  expect(files.flatMap((file) => require(`./${file}`))).toHaveLength(groups.length);
});

test('every group has an English and an Arabic term, and none twice', () => {
  const malformed = groups.filter((group) => {
    const terms = group.split(' | ');
    return !/[a-z]/.test(group) || !/[ء-ي]/.test(group) || new Set(terms).size < terms.length;
  });
  expect(malformed).toEqual([]);
});

test('terms have no punctuation or stray spaces, which loading does not remove', () => {
  const terms = groups.flatMap((group) => group.split(' | '));
  expect(terms.filter((term) => term === '' || foldLetters(term) !== normalize(term))).toEqual([]);
});
