import { meaningOf } from './labels';

test.each([
  ['Email password', 'password'],
  ['كلمه السر', 'password'],
  ['wifiPassword', 'secret'],
  ['Card expiry', 'expiry'],
  ['Credit card expiry', 'expiry'],
  ['رقم البطاقة', 'card'],
  ['Card number', 'card'],
  ['Card number PIN', 'pin'],
  ['ID card number', 'nationalId'],
  ['Loyalty card number', 'identifier'],
  ['Lost card phone', 'phone'],
  ['WhatsApp', 'phone'],
  ['البريد الإلكتروني', 'email'],
  ['الرمز البريدي', 'postalCode'],
  ['مكان الميلاد', 'place'],
  ['تاريخ الميلاد', 'birthDate'],
  ['Shipping', null],
])('"%s" means %s', (label, meaning) => {
  expect(meaningOf(label)).toBe(meaning);
});
