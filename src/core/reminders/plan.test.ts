import fc from 'fast-check';
import { date } from '../../../test/fakes/vault';
import { setTimeZone } from '../../../test/time-zone';
import { addDays } from '../dates/day';
import { Planner } from './plan';
import { REMINDER_OFFSETS, reminderStatus } from './times';

function planOf(dates, moment) {
  const planner = new Planner(moment);
  for (const item of dates) planner.add({ id: item.id, title: 'Note', dates: [item] });
  return planner.plan();
}

test.each([
  ['Pacific/Pago_Pago', '2027-05-01', 9, '2027-04-24T09:00-11:00'],
  ['Pacific/Kiritimati', '2027-05-01', 9, '2027-04-24T09:00+14:00'],
  ['America/Los_Angeles', '2027-03-17', 9, '2027-03-10T09:00-08:00'],
  ['America/Los_Angeles', '2027-03-21', 2, '2027-03-14T03:00-07:00'],
  ['Africa/Cairo', '2027-05-07', 0, '2027-04-30T01:00+03:00'],
  ['Africa/Cairo', '2027-11-04', 23, '2027-10-28T23:00+03:00'],
  ['Africa/Cairo', '2027-11-05', 0, '2027-10-29T00:00+02:00'],
])('in %s, a week before %s at hour %i is %s', (zone, day, hour, time) => {
  setTimeZone(zone);
  const moment = { now: Date.UTC(2027, 0, 6), hour };
  const { scheduled } = planOf([date('Expiry', day, { reminders: [7] })], moment);
  expect(scheduled.map(({ at }) => at)).toEqual([Date.parse(time)]);
});

test('a reminder is in the past from its very moment', () => {
  const at = new Date(2027, 0, 6, 9).getTime();
  const expiry = date('Expiry', '2027-01-13', { reminders: [7, 30] });
  expect(reminderStatus(expiry, { now: at - 1, hour: 9 })).toEqual({
    kind: 'scheduled',
    next: at,
    times: [{ offset: 7, at }],
    past: [30],
  });
  expect(reminderStatus(expiry, { now: at, hour: 9 })).toEqual({ kind: 'past' });
  expect(reminderStatus({ ...expiry, date: '' }, { now: at, hour: 9 })).toEqual({ kind: 'none' });
});

test('a yearly reminder whose time has passed this year is set for the next', () => {
  const birthday = date('Birthday', '1990-01-10', {
    kind: 'important',
    yearly: true,
    reminders: [1, 7],
  });
  const { scheduled } = planOf([birthday], { now: new Date(2027, 0, 6).getTime(), hour: 9 });
  expect(scheduled.map(({ at }) => new Date(at))).toEqual([
    new Date(2027, 0, 9, 9),
    new Date(2028, 0, 3, 9),
  ]);
});

test('the plan is the soonest 60 of all reminders, in whatever order the notes come', () => {
  const moment = { now: new Date(2027, 0, 6, 12).getTime(), hour: 9 };
  const spec = fc.tuple(fc.integer({ min: -20, max: 200 }), fc.subarray([...REMINDER_OFFSETS]));
  fc.assert(
    fc.property(fc.array(spec, { maxLength: 300, size: 'max' }), (specs) => {
      const dates = specs.map(([days, reminders], index) =>
        date(`${index}`, addDays('2027-01-06', days), { reminders }),
      );
      const all = specs
        .flatMap(([days, offsets]) =>
          offsets.map((offset) => +new Date(2027, 0, 6 + days - offset, 9)),
        )
        .filter((at) => at > moment.now)
        .sort((a, b) => a - b);
      const plan = planOf(dates, moment);
      expect(plan.scheduled.map(({ at }) => at)).toEqual(all.slice(0, 60));
      expect(plan.waiting).toBe(all.slice(60).length);
      expect(planOf(dates.reverse(), moment)).toEqual(plan);
    }),
    { seed: 5, numRuns: 40 },
  );
});
