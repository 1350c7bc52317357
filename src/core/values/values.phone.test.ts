import { seededRandom } from '../../../test/fakes/random';
import { searchEmoji } from '../emoji/emoji';
import { noteFromText } from '../paste/note-from-text';
import { fieldForms } from './copy-as';
import { generatePassphrase } from './generate';
import { isValidUrl } from './links';
import { numberedCharacters } from './numbered-characters';
import { oneTimeCode } from './one-time-code';
import { qrMatrix } from './qr';
import { recognise } from './recognise';

const text = (label, value) => ({ label, value, type: 'text' });

test('IBANs, cards and phone numbers are recognised', () => {
  expect(recognise(text('IBAN', 'SA0380000000608010167519')).kind).toBe('iban');
  expect(recognise(text('Card', '4111111111111112')).warning).toBe('check-digit');
  expect(fieldForms(text('Mobile', '0550001111'), { language: 'ar', region: 'SA' })).toContainEqual(
    {
      id: 'phone-international',
      text: '+966550001111',
    },
  );
});

test('a one-time code needs no global crypto', () => {
  const crypto = Object.getOwnPropertyDescriptor(globalThis, 'crypto');
  delete globalThis.crypto;
  const result = oneTimeCode('otpauth://totp/a?secret=GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ', 59_000);
  if (crypto) Object.defineProperty(globalThis, 'crypto', crypto);
  expect(result.code).toBe('287082');
});

test('a passport is read from its machine-readable lines', () => {
  const lines = 'P<UTOERIKSSON<<ANNA<MARIA<<<\nL898902C36UTO7408122F1204159ZE184226B<<<<<10';
  const result = noteFromText(lines, {
    language: 'ar',
    today: '2027-01-06',
    random: seededRandom(),
  });
  expect(result.content.dates[0].date).toBe('2012-04-15');
});

test('codes, words, emoji, characters and links work', () => {
  expect(qrMatrix('بيت')).toHaveLength(21 + 8);
  expect(generatePassphrase(seededRandom()).split('-')).toHaveLength(6);
  expect(searchEmoji('مفتاح')[0].char).toBe('🔑');
  expect(numberedCharacters('🇸🇦مُ1')).toHaveLength(3);
  expect(['absher.sa', 'javascript:1'].map(isValidUrl)).toEqual([true, false]);
});
