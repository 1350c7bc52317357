import { toBase32 } from '@exodus/bytes/base32.js';
import { oneTimeCode } from './one-time-code';
import { isOtpLink } from './otp-link';

const secret = (length) => toBase32(Buffer.from('1234567890'.repeat(7).slice(0, length)));
const link = (algorithm, length) =>
  `otpauth://totp/A:b?secret=${secret(length)}&algorithm=${algorithm}&digits=8`;

test.each([
  [59, '94287082', '46119246', '90693936'],
  [1111111109, '07081804', '68084774', '25091201'],
  [1111111111, '14050471', '67062674', '99943326'],
  [1234567890, '89005924', '91819424', '93441116'],
  [2000000000, '69279037', '90698825', '38618901'],
  [20000000000, '65353130', '77737706', '47863826'],
])('RFC 6238, appendix B, at %d s', (seconds, ...codes) => {
  const links = [link('SHA1', 20), link('SHA256', 32), link('SHA512', 64)];
  expect(links.map((each) => oneTimeCode(each, seconds * 1000).code)).toEqual(codes);
});

test('the countdown runs from the period down to 1', () => {
  const left = (now) => oneTimeCode(link('SHA1', 20), now).secondsLeft;
  expect([30_000, 30_001, 59_999].map(left)).toEqual([30, 30, 1]);
});

test.each(['otpauth://totp/?', ' OTPAUTH://TOTP/100%?', 'otpauth://totp?'])(
  'the label in %s has no say',
  (start) => {
    expect(isOtpLink(start)).toBe(true);
    expect(oneTimeCode(`${start}secret=${secret(20)}`, 59_000).code).toBe('287082');
  },
);

test.each([
  ['otpauth://totp/a', 'invalid'],
  ['otpauth://totp/a?secret=189', 'invalid'],
  ['otpauth://totp/a?secret=AAAA&period=0', 'invalid'],
  ['otpauth://totp/a?secret=AAAA&digits=999999999', 'invalid'],
  ['otpauth://hotp/a?secret=AAAA&counter=1', 'unsupported'],
  ['otpauth://totp/a?secret=AAAA&encoder=steam', 'unsupported'],
])('%s is %s', (value, kind) => {
  expect(oneTimeCode(value, 0)).toEqual({ kind });
});
