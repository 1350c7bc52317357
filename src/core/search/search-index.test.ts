import { EMPTY_ADDRESS } from '../notes/note';
import { field, indexOf, titlesFor } from '../../../test/fakes/search';

const found = (saved, query) => {
  const { hits, partial } = indexOf(saved, 'Unrelated').search(query);
  return !partial && hits.length === 1 && hits[0].id === '0';
};

test.each([
  ...['سيارة', 'السيارة', 'سياره', 'سيارتي', 'تأمين السيارة'].map((q) => ['Car insurance', q]),
  ...['سيارات', 'بالسيارة', 'للسيارة', 'لسيارتي', 'سيار', 'nsura'].map((q) => ['Car insurance', q]),
  ['عبد الله', 'عبدالله'],
  ['عبدالله', 'عبد الله'],
  ['Wi-Fi', 'wifi'],
  ['WiFi', 'wi-fi'],
  ['Wi-Fi', 'واي فاي'],
  ['SA03 8000 0000 6080 1016 7519', '80000000'],
  ['SA03 8000 0000 6080 1016 7519', '٧٥١٩'],
  ['SA0380000000608010167519', 'sa03 8000 0000'],
  ['GB29 NWBK 6016 1331', 'gb29nwbk6016'],
  ['أ ب ج 1234', 'ابج1234'],
  ['Camry 2019 plate 4412', '2019 4412'],
  ['+966 55 000 1111', '0550001111'],
  ['+966 55 000 1111', '00966550001111'],
  ['055 000 1111', '+966 55 000 1111'],
  ['Passport', 'pasport'],
  ['Passport', 'passprot'],
  ['Passport', 'جواز'],
  ['Passport', 'حشسسحخقف'],
  ['جواز السفر', 'pasport'],
  ['سيارة', 'sdhvm'],
  ['جواز', '[,h.'],
  ['محمد', 'Mohammed'],
  ['محمد', 'Muhammad'],
  ['Mohammed', 'Muhammad'],
  ['الزهراني', 'Zahrani'],
  ['Al-Shammari', 'الشمري'],
  ['Alqahtani', 'القحطاني'],
  ['Elmarzouki', 'المرزوقي'],
  ['الطنطاوي', 'Altantawi'],
  ['لطنطاوي', 'Tantawi'],
  ["Tantawi's", 'طنطاوي'],
  ['Christensen', 'كريستنسن'],
  ['جونسون', 'Johnson'],
  ['Maxwell', 'ماكسويل'],
  ['Shereen', 'شيرين'],
  ['عرفات', 'Arafat'],
  ['Checkin time', 'check-in'],
  ['Check-in', 'تسجيل الوصول'],
  ['الإقامة', 'اقامه'],
  ['سيارتي', 'cars'],
  ['Batteries', 'البطارية'],
  ['تاريخ الميلاد', 'date of birth'],
  ['Date of birth', 'تاريخ المي'],
  ['كلمة المرور', 'passw'],
  ['Washed', 'مغسول'],
  ['مفحوصة', 'tested'],
  ['تم شراؤه', 'purchased'],
  ['Purchase', 'شرائها'],
  ['Café', 'cafe'],
  ['Keys 🔑', '🔑'],
  ['a.*b', '.*'],
])('%s is found by %s', (saved, query) => expect(found(saved, query)).toBe(true));

test.each([
  ['Credit card', 'سيارة'],
  ['Carpet', 'سيارة'],
  ['Energy', 'بطاقة'],
  ['بطاقة', 'energy'],
  ['Post office', 'مكتبة'],
  ['Payment method', 'salary'],
  ['Mouse', 'house'],
  ['المنزل', 'downloaded'],
  ['Download', 'منزل'],
  ['الفطر', 'elevator'],
  ['Music area', 'car'],
  ['5123', '0123'],
  ['1234567', '1234568'],
  ['Anything', '.*'],
  ['Anything', '   '],
])('%s is not found by %s', (saved, query) => expect(titlesFor(indexOf(saved), query)).toEqual([]));

test.each([
  ['label', { fields: [field('Zebra', 'x')] }],
  ['value', { fields: [field('x', 'Zebra')] }],
  ['address', { address: { ...EMPTY_ADDRESS, district: 'Zebra' } }],
  ['dateLabel', { dates: [{ id: 'd', label: 'Zebra', date: '2030-01-01' }] }],
  ['tag', { tags: ['Zebra'] }],
  ['notes', { notes: 'Zebra' }],
])('finds text that is only in the %s', (place, content) => {
  expect(indexOf(content).search('zebra').hits[0].details().place).toBe(place);
});

describe('ranking', () => {
  test('title, label, value; and in each, typed before synonym', () => {
    const notes = [
      { title: 'car' },
      { title: 'سيارة' },
      { title: 'a', fields: [field('car', 'x')] },
      { title: 'b', fields: [field('سيارة', 'x')] },
      { title: 'c', fields: [field('x', 'car')] },
      { title: 'd', fields: [field('x', 'سيارة')] },
    ];
    const titles = notes.map(({ title }) => title);
    expect(titlesFor(indexOf(...notes), 'car')).toEqual(titles);
    expect(titlesFor(indexOf(...notes.reverse()), 'car')).toEqual(titles);
  });

  test('a name in the other script is below the exact one', () => {
    expect(titlesFor(indexOf('Mohammed Saleh', 'محمد'), 'Mohammed')).toEqual([
      'Mohammed Saleh',
      'محمد',
    ]);
    expect(titlesFor(indexOf('Zahrani file', 'زهراني'), 'zahrani')).toEqual([
      'Zahrani file',
      'زهراني',
    ]);
  });

  test('a word that finds something is not taken for a typo', () => {
    expect(titlesFor(indexOf('Zorbl', 'Zorbk'), 'zorbl')).toEqual(['Zorbl']);
  });

  test('partial matches show only when no note has every word, rarer words first', () => {
    const index = indexOf('Boat', 'Red pen', 'Red hat', 'Red cup');
    expect(index.search('red hat')).toMatchObject({ partial: false, hits: [{ title: 'Red hat' }] });
    const { hits, partial } = index.search('red boat');
    expect([partial, hits.length, hits[0].title]).toEqual([true, 4, 'Boat']);
  });

  test('among equals, shorter titles come first, then pinned notes', () => {
    const index = indexOf({ title: 'Bank a1', pinned: true }, 'Bank', 'Bank b1', 'Bank c1 c2');
    expect(titlesFor(index, 'bank')).toEqual(['Bank', 'Bank a1', 'Bank b1', 'Bank c1 c2']);
  });

  test('a limit gives the start of the whole ranking', () => {
    const index = indexOf(
      ...Array.from({ length: 200 }, (_, n) => `${'x '.repeat(n % 5)}bank n${n}`),
    );
    expect(titlesFor(index, 'ban', 7)).toEqual(titlesFor(index, 'ban', 500).slice(0, 7));
    expect(titlesFor(index, 'ban', 500)).toHaveLength(200);
  });
});

test.each([
  'a'.repeat(10_000),
  'a b '.repeat(2500),
  'سيارة '.repeat(1700),
  '([\\^$+?'.repeat(1500),
  '😀'.repeat(5000),
  '\ud83d',
  'constructor __proto__',
])('a hostile query is taken as text (%#)', (query) =>
  expect(titlesFor(indexOf('Zzz'), query)).toEqual([]),
);

test('a one-time code link is masked in a plain field too', () => {
  const fields = [field('Code', 'otpauth://totp/Bank?secret=JBSWY3DP')];
  const index = indexOf({ title: 'Mail', fields });
  for (const query of ['mail', 'code', 'jbswy']) {
    const details = index.search(query, { limit: 1 }).hits[0].details();
    expect(details.secret).toBe(true);
    expect(JSON.stringify(details)).not.toContain('JBSWY');
  }
});
