import { seededRandom } from './random';

/** Model-written labels and shapes (9: a digit, A: a letter, X: either) of values with no typo. */
const LABELS = [
  ...'Account number|Policy number|Serial number|IMEI|Tracking number|Order|Ticket|Meter number'.split(
    '|',
  ),
  ...'Tax number|Licence number|Passport number|Booking|Code|Number|Employee ID|Gift card|SIM'.split(
    '|',
  ),
  ...'Library card number|Frequent flyer|Barcode|Plate|Notes|Contract|Product key|Card|ID'.split(
    '|',
  ),
  ...'رقم الحساب|رقم الوثيقة|الرقم الضريبي|السجل التجاري|رقم العداد|رقم الصك|رقم الحدود'.split('|'),
  ...'رقم الملف|الرقم الجامعي|رقم السداد|رقم البطاقة|الرقم|رقم التأشيرة|رقم الرخصة'.split('|'),
];
const SHAPES = [
  ...Array.from({ length: 17 }, (_, extra) => '9'.repeat(4 + extra)),
  ...[10, 12, 17, 22, 24].map((length) => 'X'.repeat(length)),
  '9999 9999 9999 9999',
  '999-9999999-9999999',
  '399999999900003',
  '1010999999',
  'A99999999',
  'AA999999999AA',
  'AA99999999999999999999',
  '1ZXXXXXX9999999999',
  'XXXXX-XXXXX-XXXXX-XXXXX',
  'AAA 9999',
  '99/99/2099',
];
/** Sound values from other countries, under the labels that invite a check. */
const NEIGHBOURS = [
  ['Mobile', '010 9999 9999'],
  ['Mobile', '07999 999999'],
  ['Phone', '(212) 599-9999'],
  ['الهاتف', '92009999'],
  ['الجوال', '+9715099999 99'],
  ['Civil ID', '299999999999'],
  ['ID number', '99999999'],
  ['VIN', 'WDB9999999K999999'],
  ['رقم الهيكل', 'JTE99999999999999'],
];
const ALPHABETS = { 9: '0123456789', A: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ' };

export function otherValues(count, seed = 1) {
  const { pick, below } = seededRandom(seed);
  const draw = (symbol) => pick(ALPHABETS[symbol] ?? ALPHABETS[9] + ALPHABETS.A);
  return Array.from({ length: count }, () => {
    const [label, shape] = below(10) === 0 ? pick(NEIGHBOURS) : [pick(LABELS), pick(SHAPES)];
    return {
      label,
      type: 'text',
      value: shape.replace(/^\+\d{3}|[9AX]/g, (it) => (it[1] ? it : draw(it))),
    };
  });
}
