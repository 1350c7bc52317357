import fc from 'fast-check';
import { addDays } from './day';
import { formatDay, formatNumeric } from './format';
import { toHijri } from './hijri';
import { parseDate } from './parse';

const day = (date, rest = {}) => ({ kind: 'day', date, hijri: null, monthOnly: false, ...rest });

test.each([
  ['2031-01-01', '2031-01-01'],
  [' 2031.1.1 ', '2031-01-01'],
  ['31 Dec 2030', '2030-12-31'],
  ['31DEC2030', '2030-12-31'],
  ['Dec 31, 2030', '2030-12-31'],
  ['Tuesday, December 31st, 2030', '2030-12-31'],
  ['31-Dec-30', '2030-12-31'],
  ['5-Mar-85', '1985-03-05'],
  ['31/12/2030', '2030-12-31'],
  ['12/31/2030', '2030-12-31'],
  ['04/04/2030', '2030-04-04'],
  ['٢٠٢٩/٠٣/٢٥', '2029-03-25'],
  ['۲۰۲۹/۰۳/۲۵', '2029-03-25'],
  ['\u200f25\u200f/3\u200f/2029 م', '2029-03-25'],
  ['٥ ابريل ٢٠٢٩', '2029-04-05'],
  ['5 يونية 2029', '2029-06-05'],
  ['5 كانون الأول 2029', '2029-12-05'],
  ['5 تشرين الثاني 2029م', '2029-11-05'],
  ['2028-05-01T00:00:00.000Z', '2028-05-01'],
  ['2028-05-01T23:30:00-08:00', '2028-05-01'],
  ['2028-05-01 00:00:00', '2028-05-01'],
  ['12/31/2030 12:00:00 AM', '2030-12-31'],
  ['٣١/١٢/٢٠٣٠ ١٢:٠٠ ص', '2030-12-31'],
])('reads %s', (text, date) => expect(parseDate(text)).toEqual(day(date)));

test.each(['1450/02/17 هـ', '١٤٥٠/٢/١٧هـ', '17-02-1450', '17 صَفَر 1450', '17 Safar 1450 AH'])(
  'keeps the Hijri form of %s',
  (text) => expect(parseDate(text)).toEqual(day('2028-07-10', { hijri: '1450-02-17' })),
);

test.each([
  ['2029-04', '2029-04-30'],
  ['04/29', '2029-04-30'],
  ['2/2028', '2028-02-29'],
  ['April 2029', '2029-04-30'],
])('the month-only expiry %s is the last day of that month', (text, date) =>
  expect(parseDate(text)).toEqual(day(date, { monthOnly: true })),
);

test('a date with two readings gives both, unless the order is known', () => {
  expect(parseDate('03/04/2029')).toEqual({
    kind: 'ambiguous',
    dayFirst: { date: '2029-04-03', hijri: null },
    monthFirst: { date: '2029-03-04', hijri: null },
  });
  expect(parseDate('03/04/2029', { order: 'dmy' })).toEqual(day('2029-04-03'));
  expect(parseDate('03/04/2029', { order: 'mdy' })).toEqual(day('2029-03-04'));
  expect(parseDate('29/04/03', { order: 'ymd' })).toEqual(day('2029-04-03'));
  expect(parseDate('12/31/2029', { order: 'dmy' })).toEqual({ kind: 'nonexistent' });
});

test('the calendar option settles a two-digit year only', () => {
  expect(parseDate('17/02/50', { calendar: 'hijri' })).toMatchObject({ hijri: '1450-02-17' });
  expect(parseDate('2031-01-01', { calendar: 'hijri' })).toEqual(day('2031-01-01'));
});

test.each([
  ['nonexistent', ['2027-02-29', '31/04/2029', '2029-13', '2029-01-00', '1448/01/30', '13/13/29']],
  ['out-of-range', ['1501/01/01', '1342/12/29 هـ', '2030/01/01 هـ', '0203-01-01']],
  [
    'not-a-date',
    ['', 'soon', '2029', 'Apr 29', '1/2/3', '192.168.1.1', '+966 55 11', '055 000 1111'],
  ],
  ['not-a-date', ['1 Jan Feb 2029', '1 Ramadan 1450 م', '1/1/20290', '1 '.repeat(1e5)]],
])('reports %s', (kind, texts) =>
  expect(texts.map((text) => parseDate(text).kind)).toEqual(texts.map(() => kind)),
);

test('reads back every form that the app writes', () => {
  const style = fc.record({
    calendar: fc.constantFrom('gregorian', 'hijri'),
    language: fc.constantFrom('en', 'ar'),
    short: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.nat(55_000), style, (days, style) => {
      const date = addDays('1924-08-01', days);
      const expected = day(date, { hijri: style.calendar === 'hijri' ? toHijri(date) : null });
      expect(parseDate(formatDay(date, style))).toEqual(expected);
      for (const order of ['dmy', 'mdy', 'ymd']) {
        expect(parseDate(formatNumeric(date, order, style.calendar), { order })).toEqual(expected);
      }
    }),
    { seed: 5, numRuns: 600 },
  );
});
