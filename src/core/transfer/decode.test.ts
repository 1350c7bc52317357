import { fakeClock } from '../../../test/fakes/clock';
import { decodeFile } from './decode';

test.each(['utf-8', 'utf-16le'])('%s reads the same wherever a piece ends', async (encoding) => {
  for (let shift = 0; shift < 16; shift++) {
    const text = 'a'.repeat(shift) + 'س😀\r\n\r\r\n\r-'.repeat(5000);
    const bytes = Buffer.from(`\ufeff${text}`, encoding);
    const expected = 'a'.repeat(shift) + 'س😀\n\n\n-'.repeat(5000);
    expect(await decodeFile(bytes, { clock: fakeClock() })).toBe(expected);
  }
});
