import { content, date } from '../../../test/fakes/vault';
import { monthTitle } from '../dates/format';
import { upcoming } from './upcoming';

const note = (title, day, rest = {}, tags = []) => ({
  ...content(title, { dates: [date('Date', day, rest)], tags }),
  id: title,
});

const NOTES = [
  note('Passport', '2028-01-20', { reminders: [180] }, ['Sara']),
  note('Old card', '2020-01-01'),
  note('Permit', '2027-01-05', {}, ['Sara']),
  note('Car', '2027-01-31'),
  note('Insurance', '2027-01-06'),
  note('Birthday', '1990-02-01', { kind: 'important', yearly: true }),
  note('Graduation', '2026-06-01', { kind: 'important' }),
  note('Undated', ''),
];

const timeline = (options = {}) =>
  upcoming(NOTES, { now: +new Date(2027, 0, 6, 12), hour: 9, calendar: 'gregorian', ...options });
const titles = (entries) => entries.map(({ note, daysLeft }) => `${note.title} ${daysLeft}`);
const outline = ({ expired, months }) => [
  titles(expired),
  ...months.map(({ month, entries }) => [monthTitle(month, 'en'), ...titles(entries)]),
];

test('what has expired comes first, then what is next, month by month', () => {
  expect(outline(timeline())).toEqual([
    ['Permit -1', 'Old card -2562'],
    ['January 2027', 'Insurance 0', 'Car 25'],
    ['February 2027', 'Birthday 26'],
    ['January 2028', 'Passport 379'],
  ]);
});

test('months follow the chosen calendar', () => {
  expect(outline(timeline({ calendar: 'hijri' })).slice(1, 3)).toEqual([
    ['Rajab 1448 AH', 'Insurance 0'],
    ['Shaban 1448 AH', 'Car 25', 'Birthday 26'],
  ]);
});

test('a tag narrows it, and an entry has its reminders', () => {
  const sara = timeline({ tag: 'Sara' });
  expect(outline(sara)).toEqual([['Permit -1'], ['January 2028', 'Passport 379']]);
  expect(sara.months[0].entries[0].reminders.next).toBe(+new Date(2027, 6, 24, 9));
});
