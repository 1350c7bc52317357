import { content, date, field } from '../../../test/fakes/vault';
import { EMPTY_ADDRESS } from './note';
import { problemsOf, withoutEmptyParts } from './validation';

const problems = (note, saved?) => [...problemsOf(note, saved).values()];
const withField = (...parts) => content('Title', { fields: [field(...parts)] });

test.each([
  [content(' '), 'title-required'],
  [content('x'.repeat(121)), 'title-too-long'],
  [withField('', 'value'), 'label-required'],
  [withField('x'.repeat(61), ''), 'label-too-long'],
  [withField('A', 'x'.repeat(5001)), 'value-too-long'],
  [withField('A', 'not a link', 'url'), 'not-a-url'],
  [withField('A', 'name.example.com', 'email'), 'not-an-email'],
  [content('Title', { dates: [date('A', '2027-02-30')] }), 'not-a-date'],
])('case %# is refused', (note, problem) => expect(problems(note)).toEqual([problem]));

test.each([
  content('🚗'.repeat(120)),
  withField('A', 'absher.sa', 'url'),
  withField('A', '192.168.1.1', 'url'),
  withField('A', '', 'email'),
  withField('A', '٠٠٧', 'number'),
  withField('A', 'x'.repeat(5000)),
])('case %# is accepted', (note) => expect(problems(note)).toEqual([]));

test('what arrived from elsewhere never blocks a save, and an over-long value stays editable', () => {
  const saved = content('', {
    fields: [field('Link', 'htts:/ x', 'url'), field('Key', 'x'.repeat(9000))],
  });
  const edited = { ...saved, fields: [saved.fields[0], field('Key', 'y'.repeat(9000))] };
  expect(problems(edited, saved)).toEqual([]);
});

test('a date without a day and an address without a line are not saved', () => {
  const draft = content('Title', { dates: [date('Expiry', '')], address: EMPTY_ADDRESS });
  expect(withoutEmptyParts(draft)).toEqual(content('Title'));
});
