import ICAL from 'ical.js';
import { fakeClock } from '../../../test/fakes/clock';
import { content, date, field } from '../../../test/fakes/vault';
import { calendarFile } from './calendar-file';
import { toHijri } from './hijri';

const note = (title, dates, rest = {}) => ({
  ...content(title, { dates }),
  id: 'note',
  updatedAt: Date.UTC(2027, 0, 1),
  ...rest,
});
const yearly = (day, rest = {}) =>
  date('Birthday', day, { kind: 'important', yearly: true, ...rest });
const write = (notes, reminderHour = 9, clock = fakeClock()) =>
  calendarFile(notes, { reminderHour, clock });
const eventsOf = (text) =>
  new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents('vevent')
    .map((event) => new ICAL.Event(event));

function occurrences(event, count) {
  const iterator = event.iterator();
  return Array.from({ length: count }, () => iterator.next().toString());
}

function alarmTimes(event) {
  return event.component.getAllSubcomponents('valarm').map((alarm) => {
    expect(alarm.getFirstProperty('trigger').getParameter('related') ?? 'START').toBe('START');
    const time = event.startDate.clone();
    time.isDate = false;
    time.addDuration(alarm.getFirstPropertyValue('trigger'));
    return time.toString();
  });
}

test.each([
  'Car, red; the \\n old one',
  'First\nsecond\nEND:VEVENT\nBEGIN:VEVENT',
  'جواز سفر محمد، الأصلي؛ 🛂 '.repeat(8),
])('the title %j comes back whole, in lines of at most 75 bytes', async (title) => {
  const text = await write([note(title, [date('Expiry', '2028-05-01', { reminders: [7] })])]);
  const events = eventsOf(text);
  expect(events.map(({ summary }) => summary)).toEqual([`${title}: Expiry`]);
  const alarm = events[0].component.getFirstSubcomponent('valarm');
  expect(alarm.getFirstPropertyValue('description')).toBe(`${title}: Expiry`);
  expect(text.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
});

test('other line breaks and control characters cannot break a line', async () => {
  const text = await write([note('a\r\nb\rc\0d', [date('', '2028-05-01', { id: 'x' })])]);
  expect(eventsOf(text)[0].summary).toBe('a\nb\nc d');
});

test.each([0, 9, 23])('an event lasts all day, with alarms at hour %i', async (hour) => {
  const dates = [date('Expiry', '2028-05-01', { reminders: [0, 1, 7, 180] })];
  const [event] = eventsOf(await write([note('Passport', dates)], hour));
  expect([`${event.startDate}`, `${event.endDate}`]).toEqual(['2028-05-01', '2028-05-02']);
  expect(event.isRecurring()).toBe(false);
  expect(alarmTimes(event)).toEqual(
    ['2028-05-01', '2028-04-30', '2028-04-24', '2027-11-03'].map(
      (day) => `${day}T${String(hour).padStart(2, '0')}:00:00`,
    ),
  );
});

test.each([
  ['1990-06-15', ['1990-06-15', '1991-06-15', '1992-06-15']],
  ['2024-02-29', ['2024-02-29', '2025-02-28', '2026-02-28', '2027-02-28', '2028-02-29']],
])('the yearly date %s comes round every year', async (day, expected) => {
  const [event] = eventsOf(await write([note('Sara', [yearly(day)])]));
  expect(occurrences(event, expected.length)).toEqual(expected);
});

test('a Hijri yearly date is an event per year, whose id outlasts the year of export', async () => {
  const notes = [note('Sara', [yearly('1970-03-08', { hijri: '1389-12-30', reminders: [1] })])];
  const events = eventsOf(await write(notes));
  const days = events.map(({ startDate }) => toHijri(`${startDate}`));
  expect(days.map((day) => day.slice(0, 7))).toEqual(
    Array.from({ length: 20 }, (_, index) => `${1448 + index}-12`),
  );
  expect(new Set(days.map((day) => day.slice(8)))).toEqual(new Set(['29', '30']));
  expect(new Set(events.map(({ uid }) => uid)).size).toBe(20);
  expect(events.flatMap(alarmTimes)).toHaveLength(20);
  const [nextYear] = eventsOf(await write(notes, 9, fakeClock(Date.UTC(2028, 0, 6))));
  expect(nextYear.uid).toBe(events[1].uid);
});

test('a renewed date keeps its id and replaces the earlier event', async () => {
  const [before] = eventsOf(await write([note('Car', [date('Expiry', '2027-05-01')])]));
  const renewed = note('My car', [date('Expiry', '2028-05-01')], { updatedAt: Date.UTC(2027, 4) });
  const [after] = eventsOf(await write([renewed]));
  expect(after.uid).toBe(before.uid);
  expect(after.sequence).toBeGreaterThan(before.sequence);
});

test('alarms come after all of an event’s properties, as the grammar requires', async () => {
  const text = await write([note('Sara', [yearly('1990-06-15', { reminders: [7] })])]);
  expect(text).toContain('END:VALARM\r\nEND:VEVENT');
});

test('the file holds no value and no additional notes', async () => {
  const rest = { fields: [field('Number', 'A1234567')], notes: 'in the safe' };
  const text = await write([note('Passport', [date('Expiry', '9999-12-31')], rest)]);
  expect(`${eventsOf(text)[0].startDate}`).toBe('9999-12-31');
  expect(text).not.toMatch(/A1234567|safe/);
});

test('notes without a usable date give no file', async () => {
  expect(await write([note('Car', [date('Expiry', ''), date('Other', '2027-02-30')])])).toBeNull();
});
