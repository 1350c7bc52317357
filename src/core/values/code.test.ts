import { isCode, isWorthChecking } from './code';

test.each([
  ['ABC 1234', true],
  ['SA03 8000 0000 6080 1016 7519', true],
  ['١٢٣٤', true],
  ['Flat 12', false],
  ['TOYOTA', false],
])('%s is a code: %s', (value, expected) => {
  expect(isCode({ type: 'text', value })).toBe(expected);
});

test('only a value with several digits is worth loading the recognisers for', () => {
  const values = ['Camry 2021', '1M8GDM9AXKP042788', '٠٥٥٠٠٠١١١١', '1'.repeat(81)];
  expect(values.map(isWorthChecking)).toEqual([false, true, true, false]);
});
