import jsQR from 'jsqr';
import VCard from 'vcf';
import { content, field } from '../../../test/fakes/vault';
import { EMPTY_ADDRESS } from '../notes/note';
import { bundledContent } from '../templates/bundled';
import { GALLERY_TEMPLATES } from '../templates/gallery';
import { contactOf, contactPayload } from './contact';
import { qrMatrix } from './qr';
import { wifiOf, wifiPayload } from './wifi';

function scan(payload) {
  const SCALE = 4;
  const matrix = qrMatrix(payload);
  const size = matrix.length * SCALE;
  const pixels = Uint8ClampedArray.from({ length: size * size * 4 }, (_, at) => {
    const [y, x] = [(at >> 2) / size, (at >> 2) % size].map((it) => Math.floor(it / SCALE));
    return matrix[y][x] ? 0 : 255;
  });
  return jsQR(pixels, size, size).data;
}

test.each(['en', 'ar'])('the Wi-Fi template (%s) gives a code that reads back', (language) => {
  const template = bundledContent(
    GALLERY_TEMPLATES.find(({ id }) => id === 'wifi'),
    language,
  );
  const values = ['بيت;5G:\\', 'سر;a:b\\c,"d', '192.168.1.1', 'router-secret'];
  const fields = template.fields.map((it, at) => ({ ...it, value: values[at] }));
  const expected = String.raw`WIFI:T:WPA;S:بيت\;5G\:\\;P:سر\;a\:b\\c\,\"d;;`;
  expect(scan(wifiPayload(wifiOf({ fields })))).toBe(expected);
  expect(wifiOf({ fields: fields.toReversed() }).password).toBe(values[1]);
});

test('an open network has no password, and an insurer’s network is not Wi-Fi', () => {
  expect(wifiPayload(wifiOf({ fields: [field('SSID', 'Cafe')] }))).toBe('WIFI:T:nopass;S:Cafe;;');
  expect(wifiOf({ fields: [field('Network', 'Gold')] })).toBeNull();
});

test('a contact reads back as a vCard, without any secret', () => {
  const note = content('Doctor', {
    notes: 'hidden',
    address: { ...EMPTY_ADDRESS, line1: 'A;B', city: 'جدة' },
    fields: [
      field('Name', 'hidden', 'secret'),
      field('Email', 'otpauth://totp/me@example.com?secret=hidden', 'email'),
      field('الاسم', 'سارة; علي:\\\nTEL:1'),
      field('Mobile', '٠٥٥٠٠٠١١١١', 'phone'),
      field('Phone PIN', '9999', 'phone'),
      field('Site', 'https://me:hidden@example.com', 'url'),
    ],
  });
  const text = scan(contactPayload(contactOf(note)));
  const card = new VCard().parse(text);
  expect(card.get('tel').valueOf()).toBe('0550001111');
  expect(card.get('fn').valueOf()).toBe(String.raw`سارة\; علي:\\\nTEL:1`);
  expect(card.get('adr').valueOf()).toBe(String.raw`;;A\;B;جدة;;;`);
  expect(text).not.toMatch(/hidden|9999/);
});

test('a login is not a contact', () => {
  const fields = [field('Email', 'a@example.com', 'email'), field('Password', 'x', 'secret')];
  expect(contactOf(content('Mail', { fields }))).toBeNull();
});

test.each([
  ['lease', 'Landlord phone', false],
  ['lease', 'Phone', false],
  [null, 'Landlord phone', false],
  [null, 'هاتف المؤجر', false],
  ['blank', 'Support phone', false],
  ['contact', 'Clinic phone', true],
  ['business', 'Phone', true],
  ['blank', 'Work phone', true],
  [null, 'Phone (school)', true],
  [null, 'رقم الجوال', true],
])('a note from the template %s with “%s” is a contact: %s', (templateId, label, expected) => {
  const fields = [field(label, '+966 55 555 0117', 'phone')];
  expect(contactOf(content('Olive Street', { templateId, fields })) !== null).toBe(expected);
});

test('text that no code can hold gives null', () => {
  expect(qrMatrix('x'.repeat(2331))).toHaveLength(177 + 8);
  expect(qrMatrix('x'.repeat(2332))).toBeNull();
});
