import { withLineEndsOf, withLineFeeds } from './line-ends';

test.each(['a\r\nb\r\n', 'a\rb', 'a\nb', ' a '])(
  'typing after %j changes nothing else',
  (saved) => {
    expect(withLineFeeds(saved)).not.toContain('\r');
    expect(withLineEndsOf(saved, `${withLineFeeds(saved)}!`)).toBe(`${saved}!`);
  },
);

test('a new line ends like the others', () => {
  expect(withLineEndsOf('a\r\nb', 'a\nb\nc')).toBe('a\r\nb\r\nc');
});
