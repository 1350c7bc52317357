import { EMPTY_ADDRESS } from '../notes/note';
import { addressForms } from './address-forms';
import { fieldForms } from './copy-as';
import { dateForms } from './date-forms';
import { numberedCharacters } from './numbered-characters';

const byId = (forms) => Object.fromEntries(forms.map(({ id, text }) => [id, text]));
const forms = (label, value, type = 'text', region = 'SA') =>
  byId(fieldForms({ label, value, type }, { language: 'en', region }));

test('an IBAN or a card is offered in the form that it was not saved in', () => {
  const [grouped, compact] = ['SA03 8000 0000 6080 1016 7519', 'SA0380000000608010167519'];
  expect(forms('IBAN', grouped)).toEqual({ 'without-spaces': compact });
  expect(forms('IBAN', compact)).toEqual({ grouped });
  expect(forms('Card number', '378282246310005', 'secret')).toEqual({
    grouped: '3782 822463 10005',
  });
});

test('a phone number is offered as local and international', () => {
  expect(forms('Dad', '+966 55 000 1111', 'phone')).toEqual({
    'phone-local': '0550001111',
    'phone-international': '+966550001111',
    'phone-without-prefix': '550001111',
  });
  expect(forms('أبي', '٠٥٠١٢٣٤٥٦٧', 'phone', 'AE')).toMatchObject({
    'latin-digits': '0501234567',
    'phone-international': '+971501234567',
  });
  expect(forms('Dad', '0550001111', 'phone', null)).toEqual({});
});

test('other values get only the forms that change them', () => {
  expect(forms('Name', 'Sara Ali')).toEqual({});
  expect(forms('Plate', 'أ ب ج ١٢٣')).toEqual({
    'latin-digits': 'أ ب ج 123',
    'without-spaces': 'أبج123',
  });
  expect(forms('Way', 'Gate 2\n Left', 'multiline')).toEqual({ 'one-line': 'Gate 2, Left' });
});

test('a date is offered in both calendars, and only in the Gregorian outside the table', () => {
  expect(byId(dateForms('2025-03-01', 'en', '2025-03-01'))).toEqual({
    'gregorian-dmy': '01/03/2025',
    'gregorian-mdy': '03/01/2025',
    'gregorian-words': '1 March 2025',
    'hijri-dmy': '01/09/1446',
    'hijri-ymd': '1446-09-01',
    'hijri-words': '1 Ramadan 1446 AH',
  });
  expect(Object.keys(byId(dateForms('1900-01-02', 'ar'))).join()).not.toContain('hijri');
  expect(forms('Issued', '1446/09/01')['gregorian-ymd']).toBe('2025-03-01');
});

test('an address goes on one line with the comma of its script', () => {
  expect(byId(addressForms({ ...EMPTY_ADDRESS, city: 'الرياض', postalCode: '١٢٣٤٥' }))).toEqual({
    'one-line': 'الرياض، ١٢٣٤٥',
    'latin-digits': 'الرياض، 12345',
  });
});

test('characters are numbered as a reader would count them', () => {
  const value = 'O0 e\u0301مُّ٣👨‍👩‍👧🇸🇦🇪🇬1️⃣👍🏽*';
  const expected = Array.from(new Intl.Segmenter().segment(value), ({ segment }) => segment);
  const characters = numberedCharacters(`\u200f${value}`);
  expect(characters.map(({ char }) => char)).toEqual(expected);
  expect(
    characters
      .slice(0, 6)
      .map(({ kind }) => kind)
      .join(),
  ).toBe('capital,digit,space,letter,letter,digit');
  expect(characters.at(-1)).toEqual({ position: 12, char: '*', kind: 'symbol' });
});
