import { i18n } from '@lingui/core';
import { activateLanguage } from './i18n';
import { formatMoment } from './moment';

const FORMS =
  '{count, plural, zero {zero} one {one} two {two} few {few #} many {many #} other {other #}}';
const formsOf = (counts) =>
  counts.map((count) => i18n._({ id: 'forms', message: FORMS, values: { count } }));

test('Arabic has all six plural forms, in Latin digits, without Intl.Locale', () => {
  expect(Intl.Locale).toBeUndefined();
  activateLanguage('ar');
  expect(formsOf([0, 1, 2, 3, 10, 11, 99, 100, 102, 103, 111])).toEqual([
    'zero',
    'one',
    'two',
    'few 3',
    'few 10',
    'many 11',
    'many 99',
    'other 100',
    'other 102',
    'few 103',
    'many 111',
  ]);
});

test('English has two', () => {
  activateLanguage('en');
  expect(formsOf([0, 1, 2, 11])).toEqual(['other 0', 'one', 'other 2', 'other 11']);
});

test('a time has Latin digits where the system ignores the numbering system', () => {
  const time = jest.spyOn(Date.prototype, 'toLocaleTimeString').mockReturnValue('٩:٤١ ص');
  expect(formatMoment(new Date(2027, 0, 6, 9, 41).getTime(), 'ar', false)).toMatch(/ 9:41\u00a0ص$/);
  time.mockRestore();
});
