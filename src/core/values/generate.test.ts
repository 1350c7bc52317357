import { seededRandom } from '../../../test/fakes/random';
import { generatePassphrase, generatePassword, generatePin } from './generate';

test('every possible draw, taken once, gives each digit equally often', () => {
  let draw = 65_529;
  const counting = { randomBytes: () => Uint8Array.of(++draw >> 8, draw) };
  const digits = Array.from({ length: 6553 }, () => generatePin(counting, { length: 10 })).join('');
  const counts = Array.from('0123456789', (digit) => digits.split(digit).length - 1);
  expect(counts).toEqual(Array(10).fill(6553));
});

test('a password has its length and every chosen class', () => {
  const random = seededRandom();
  for (let run = 0; run < 200; run++) {
    expect(generatePassword(random, { length: 8 })).toMatch(
      /^(?=.*[a-z])(?=.*[A-Z])(?=.*\d)(?=.*[\W_]).{8}$/,
    );
  }
  expect(generatePassword(random, { digits: false, symbols: false })).toMatch(/^[a-z]{20}$/i);
  expect(generatePassword(random, { length: 1 })).toHaveLength(8);
  expect(generatePassword(random, { length: Infinity })).toHaveLength(64);
});

test('a passphrase is six words unless told otherwise', () => {
  expect(generatePassphrase(seededRandom())).toMatch(/^[a-z]+(-[a-z]+){5}$/);
  expect(generatePassphrase(seededRandom(), { length: 4, separator: ' ' }).split(' ')).toHaveLength(
    4,
  );
});
