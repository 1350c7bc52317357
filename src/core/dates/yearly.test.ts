import { date } from '../../../test/fakes/vault';
import { fromHijri } from './hijri';
import { nextOccurrence } from './yearly';

const yearly = (day, hijri = null) =>
  date('Birthday', day, { kind: 'important', yearly: true, hijri });

test.each([
  ['1990-06-15', '2027-06-15', '2027-06-15'],
  ['1990-06-15', '2027-06-16', '2028-06-15'],
  ['2030-06-15', '2027-01-06', '2030-06-15'],
  ['1992-02-29', '2027-01-06', '2027-02-28'],
  ['1992-02-29', '2027-03-01', '2028-02-29'],
])('the yearly date %s, seen from %s, is next on %s', (day, from, next) =>
  expect(nextOccurrence(yearly(day), from)).toEqual({ date: next, hijri: null }),
);

test('a Hijri 30th falls on the 29th in a short month, and is a 30th again in a long one', () => {
  const born = yearly(fromHijri('1447-01-30'), '1447-01-30');
  expect(nextOccurrence(born, '2026-01-01')).toEqual({ date: '2026-07-14', hijri: '1448-01-29' });
  expect(nextOccurrence(born, fromHijri('1450-01-01')).hijri).toBe('1450-01-30');
});

test('a date has no next time once it has passed, or its calendar has ended', () => {
  expect(nextOccurrence(date('Expiry', '2027-01-05'), '2027-01-06')).toBeNull();
  expect(nextOccurrence(yearly(''), '2027-01-06')).toBeNull();
  expect(nextOccurrence(yearly('2026-06-16', '1448-01-01'), '2077-06-01')).toBeNull();
});

test('an imported Hijri form that is no day leaves the date Gregorian', () => {
  expect(nextOccurrence(yearly('1990-06-15', 'Rajab'), '2027-01-06').date).toBe('2027-06-15');
});
