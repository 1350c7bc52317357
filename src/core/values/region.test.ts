import { dayOrderIn } from './region';

test('a date’s order follows the country, and is not guessed where it is unknown or mixed', () => {
  const orders = ['SA', 'US', 'JP', 'CA', null].map(dayOrderIn);
  expect(orders).toEqual(['dmy', 'mdy', 'ymd', undefined, undefined]);
});
