/** Published examples, for the tests of the screens. */

/** ICAO 9303, part 4: it expired on 15 April 2012. */
export const PASSPORT_LINES = [
  'P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<',
  'L898902C36UTO7408122F1204159ZE184226B<<<<<10',
].join('\n');

/** The IBAN registry's example for Saudi Arabia. */
export const IBAN = 'SA03 8000 0000 6080 1016 7519';

/** RFC 6238, appendix B. The two moments are two seconds apart, in neighbouring periods. */
export const ONE_TIME = {
  link: 'otpauth://totp/Example?secret=GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ&digits=8',
  first: { at: 1_111_111_109_000, code: '07081804' },
  next: { at: 1_111_111_111_000, code: '14050471' },
};
