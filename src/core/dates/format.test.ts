import { addMonths, monthOf } from './calendar';
import { formatDay, formatNumeric, monthTitle, weekdayNames } from './format';
import { monthGrid } from './month-grid';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['gregorian', 'en', false, '10 July 2028'],
  ['gregorian', 'en', true, '10 Jul 2028'],
  ['gregorian', 'ar', true, '10 يوليو 2028'],
  ['hijri', 'en', false, '17 Safar 1450 AH'],
  ['hijri', 'ar', false, '17 صفر 1450 هـ'],
])('%s in %s is shown without asking the device’s locale', (calendar, language, short, text) => {
  const locale = [
    jest.spyOn(Intl, 'DateTimeFormat'),
    jest.spyOn(Date.prototype, 'toLocaleDateString'),
    jest.spyOn(Number.prototype, 'toLocaleString'),
  ];
  expect(formatDay('2028-07-10', { calendar, language, short })).toBe(text);
  for (const spy of locale) expect(spy).not.toHaveBeenCalled();
});

test('numeric forms follow the order', () => {
  expect(['dmy', 'mdy', 'ymd'].map((order) => formatNumeric('2028-07-10', order))).toEqual([
    '10/07/2028',
    '07/10/2028',
    '2028-07-10',
  ]);
  expect(formatNumeric('2028-07-10', 'dmy', 'hijri')).toBe('17/02/1450');
});

test('a day beyond the Hijri table is shown as Gregorian', () => {
  expect(formatDay('2099-01-01', { calendar: 'hijri', language: 'en' })).toBe('1 January 2099');
  expect(monthTitle(monthOf('2099-01-01', 'hijri'), 'en')).toBe('January 2099');
});

test('a grid puts each day under its weekday', () => {
  const weeks = monthGrid(monthOf('2027-01-06', 'gregorian'), 6);
  expect(
    weekdayNames('en', 6)
      .map(({ short }) => short)
      .join(' '),
  ).toBe('Sat Sun Mon Tue Wed Thu Fri');
  expect(weeks[0].map((cell) => cell?.number ?? 0)).toEqual([0, 0, 0, 0, 0, 0, 1]);
  expect(weeks.at(-1).map((cell) => cell?.number ?? 0)).toEqual([30, 31, 0, 0, 0, 0, 0]);
});

test('a Hijri grid has that month’s days, in both forms', () => {
  const weeks = monthGrid({ calendar: 'hijri', year: 1448, month: 1 });
  expect(weeks[0][2]).toEqual({ number: 1, hijri: '1448-01-01', date: '2026-06-16' });
  expect(weeks.flat().filter(Boolean)).toHaveLength(29);
});

test('months turn over the year and stop where the table does', () => {
  const month = (year, month) => ({ calendar: 'hijri', year, month });
  expect(addMonths(month(1448, 1), -1)).toEqual(month(1447, 12));
  expect([addMonths(month(1500, 12), 1), addMonths(month(1343, 1), -1)]).toEqual([null, null]);
});
