import { namesSecret } from '../values/labels';
import { BUILT_IN_TEMPLATES } from './built-in';
import { GALLERY_TEMPLATES } from './gallery';

test('the 14 templates have ids that no other template has', () => {
  const ids = [...BUILT_IN_TEMPLATES, ...GALLERY_TEMPLATES].map(({ id }) => id);
  expect(new Set(ids).size).toBe(7 + 14);
});

test.each(GALLERY_TEMPLATES)('$id masks its secrets and reminds of its expiries', (template) => {
  const open = template.fields.filter(({ type }) => type !== 'secret');
  expect(open.filter(({ en, ar }) => namesSecret(en) || namesSecret(ar))).toEqual([]);
  expect((template.dates ?? []).filter((it) => it.kind === 'expiry' && !it.reminders)).toEqual([]);
});
