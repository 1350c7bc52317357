import fc from 'fast-check';
import { fakeClock } from '../../../test/fakes/clock';
import { parseJson } from './json';
import { parsedJson } from './loose';

test('parsing in slices agrees with JSON.parse, on whole and on damaged text', async () => {
  const gap = fc.option(fc.noBias(fc.nat()), { freq: 2 });
  const nested = fc.dictionary(fc.string(), fc.array(fc.jsonValue({ maxDepth: 3 })));
  await fc.assert(
    fc.asyncProperty(fc.oneof(nested, fc.jsonValue()), gap, async (value, at) => {
      const whole = JSON.stringify(value);
      const cut = at === null ? whole.length : at % whole.length;
      const json = whole.slice(0, cut) + whole.slice(cut + 1);
      const parsed = await parseJson(json, { clock: fakeClock() }).catch(() => undefined);
      expect(JSON.stringify(parsed)).toBe(JSON.stringify(parsedJson(json)));
    }),
    { seed: 6, numRuns: 500 },
  );
});

test('items that stand deep inside one large value are parsed alike', async () => {
  const items = Array.from({ length: 3000 }, (_, n) => ({ n, text: '['.repeat(100) }));
  const json = { accounts: [1, { vaults: [{ items }, {}] }, []] };
  expect(await parseJson(JSON.stringify(json), { clock: fakeClock() })).toEqual(json);
});

test('a value without a key is refused', async () => {
  await expect(parseJson('{"a":{"b":{},{}}}', { clock: fakeClock() })).rejects.toThrow('damaged');
});
