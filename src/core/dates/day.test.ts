import { setTimeZone } from '../../../test/time-zone';
import { addDays, dayOf, daysBetween, instantOf, isDay, untilMidnight } from './day';
import { expiryStatus } from './expiry';
import { formatDay, weekdayName } from './format';
import { toHijri } from './hijri';
import { parseDate } from './parse';

const HOUR = 3_600_000;

describe.each([
  ['Pacific/Pago_Pago', '2028-04-30'],
  ['America/Los_Angeles', '2028-05-01'],
  ['America/Santiago', '2028-05-01'],
  ['UTC', '2028-05-01'],
  ['Africa/Cairo', '2028-05-01'],
  ['Asia/Riyadh', '2028-05-01'],
  ['Asia/Kathmandu', '2028-05-01'],
  ['Australia/Lord_Howe', '2028-05-01'],
  ['Pacific/Kiritimati', '2028-05-02'],
])('in %s', (zone, localDay) => {
  beforeEach(() => setTimeZone(zone));

  test('today is the day on the local clock', () => {
    expect(dayOf(Date.parse('2028-05-01T10:30Z'))).toBe(localDay);
  });

  test('2028-05-01 is Monday 1 May', () => {
    expect(formatDay('2028-05-01', { calendar: 'gregorian', language: 'en' })).toBe('1 May 2028');
    expect(weekdayName('2028-05-01', 'en')).toBe('Monday');
    expect(parseDate('2028-05-01T00:00:00Z').date).toBe('2028-05-01');
    expect(toHijri('2028-05-01')).toBe('1449-12-06');
  });

  test('every day of a year turns exactly at its midnight, and has its nine o’clock', () => {
    const wall = new Intl.DateTimeFormat('sv', {
      timeZone: zone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    let now = instantOf('2027-01-01', 0);
    for (let count = 1; count <= 365; count++) {
      now += untilMidnight(now);
      const day = addDays('2027-01-01', count);
      expect([dayOf(now - 1), dayOf(now)]).toEqual([addDays(day, -1), day]);
      expect(wall.format(instantOf(day, 9))).toBe(`${day} 09:00`);
      expect(daysBetween('2027-01-01', day)).toBe(count);
    }
  });
});

test('Cairo skips one midnight and repeats the hour before another', () => {
  setTimeZone('Africa/Cairo');
  expect(instantOf('2027-04-30', 0)).toBe(Date.parse('2027-04-30T01:00+03:00'));
  expect(untilMidnight(instantOf('2027-04-30', 0))).toBe(23 * HOUR);
  expect(untilMidnight(instantOf('2027-10-28', 0))).toBe(25 * HOUR);
  expect(untilMidnight(Date.parse('2027-10-28T23:30+03:00'))).toBe(1.5 * HOUR);
  expect(untilMidnight(Date.parse('2027-10-28T23:30+02:00'))).toBe(0.5 * HOUR);
});

test('only days that exist are days', () => {
  const days = ['2028-02-29', '2000-02-29', '9999-12-31'];
  const others = [
    '2027-02-29',
    '2100-02-29',
    '2027-04-31',
    '2027-00-10',
    '2027-1-1',
    '0027-01-01',
    '',
  ];
  expect([...days, ...others].filter(isDay)).toEqual(days);
});

test.each([
  ['2027-01-05', { kind: 'expired' }],
  ['2027-01-06', { kind: 'soon', days: 0 }],
  ['2027-01-11', { kind: 'soon', days: 5 }],
  ['2027-02-05', { kind: 'soon', days: 30 }],
  ['2027-02-06', { kind: 'none' }],
  [null, { kind: 'none' }],
])('on 6 January, an expiry on %s is %j', (day, status) =>
  expect(expiryStatus(day, '2027-01-06')).toEqual(status),
);
