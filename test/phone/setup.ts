// Runs before every phone test: takes away what Hermes lacks and Node has.
for (const name of [
  'PluralRules',
  'Segmenter',
  'Locale',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
]) {
  delete Intl[name];
}
for (const name of ['toSorted', 'toReversed', 'toSpliced', 'with']) delete Array.prototype[name];
delete globalThis.crypto;
