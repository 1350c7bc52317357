import { readSample, testWithSamples } from '../../../test/samples';
import { addDays, toDay } from './day';
import { fromHijri, HIJRI_RANGE, hijriMonthLength, toHijri } from './hijri';

testWithSamples('every published pair converts both ways', () => {
  const pairs = JSON.parse(readSample('hijri.json').toString());
  expect(pairs.length).toBeGreaterThan(0);
  expect(
    pairs.map(({ gregorian, hijri }) => ({
      gregorian: fromHijri(hijri),
      hijri: toHijri(gregorian),
    })),
  ).toEqual(pairs);
});

test('the months cover the table from its first day to its last, without a gap', () => {
  let start = HIJRI_RANGE.firstDay;
  for (let year = HIJRI_RANGE.firstYear; year <= HIJRI_RANGE.lastYear; year++) {
    for (let month = 1; month <= 12; month++) {
      const length = hijriMonthLength(year, month);
      const [last, end] = [toDay({ year, month, day: length }), addDays(start, length - 1)];
      const beyond = toDay({ year, month, day: length + 1 });
      expect([fromHijri(last), toHijri(end), fromHijri(beyond)]).toEqual([end, last, null]);
      start = addDays(end, 1);
    }
  }
  expect(addDays(start, -1)).toBe(HIJRI_RANGE.lastDay);
});

test('a day outside the table, or one that does not exist, has no other form', () => {
  expect(['1924-07-31', '2077-11-17', '2027-02-30', ''].map(toHijri)).toEqual(Array(4).fill(null));
  const hijri = ['1342-12-29', '1501-01-01', '1448-13-01', '1448-01-00', '1448-1-1', 'x', ''];
  expect(hijri.map(fromHijri)).toEqual(Array(7).fill(null));
});
