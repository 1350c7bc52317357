import { WINDOWS_1256 } from '../../../test/fixtures/picked-files';
import { encodingSamples } from './encodings';

const sample = (bytes, wanted) =>
  encodingSamples(bytes).find(({ encoding }) => encoding === wanted)?.text;

test('a sample shows the cells that depend on the encoding, wherever they start', () => {
  const bytes = Buffer.concat([Buffer.from('a,secret\n'.repeat(2000)), WINDOWS_1256.bytes]);
  expect(sample(bytes, 'windows-1256')).toBe('الاسم · الرقم · جواز السفر');
});

test('an encoding that lacks one of the bytes is not offered', () => {
  const bytes = Buffer.from('Name\nCaf\xe9 \x80', 'latin1');
  expect(sample(bytes, 'windows-1252')).toBe('Café €');
  expect(sample(bytes, 'iso-8859-6')).toBeUndefined();
});

test('UTF-16 without its mark is offered as UTF-16 only', () => {
  const bytes = Buffer.from('Name,الرقم', 'utf16le');
  expect(sample(bytes, 'utf-16le')).toBe('Name · الرقم');
  expect(sample(bytes, 'windows-1256')).toBeUndefined();
});

test.each(['\xef\xbb\xbfa\xff', 'PK\x03\x04\xff'])('no choice helps with %j', (start) => {
  expect(encodingSamples(Buffer.from(start, 'latin1'))).toEqual([]);
});
