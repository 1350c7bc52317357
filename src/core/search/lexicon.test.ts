import { Lexicon } from './lexicon';

const lexicon = new Lexicon(
  [
    'date of birth | تاريخ الميلاد',
    'check in | تسجيل الوصول',
    'check | cheque | شيك',
    'x ray | x | الأشعة',
    'check | inspection | فحص',
    'hope | أمل',
  ],
  ['amal | أمل'],
);

test('keys lose articles, and function words where a phrase remains', () => {
  expect(lexicon.groupedWith('date birth')).toEqual(['date birth', 'تاريخ ميلاد']);
  expect(lexicon.groupedWith('تسجيل وصول')).toEqual(['check in', 'تسجيل وصول']);
  expect(lexicon.groupedWith('x')).toEqual(['x ray', 'x', 'اشعه']);
});

test('a key leads to each of its groups, and part of a key to none', () => {
  expect(lexicon.groupedWith('check').join()).toBe('check,cheque,شيك,check,inspection,فحص');
  expect(['chec', 'date', 'birth', '', 'xy'].filter((key) => lexicon.has(key))).toEqual([]);
});

test('a word that is also a name counts as a name', () => {
  expect(['hope', 'امل', 'amal'].map((key) => lexicon.isName(key))).toEqual([false, true, true]);
});

test('keys are found by their start, and single words by any part', () => {
  expect(lexicon.startingWith('che')).toEqual(['check in', 'check', 'cheque']);
  expect(lexicon.startingWith('x ')).toEqual(['x ray']);
  expect(lexicon.containing('in')).toEqual(['inspection']);
  expect(lexicon.containing('e ')).toEqual(['cheque', 'hope']);
});
