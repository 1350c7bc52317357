// Fails when the source has text that the Arabic catalogs lack, leave empty or translate two ways.
import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';

const ARABIC_PLURALS = ['zero', 'one', 'two', 'few', 'many', 'other'];
const problems = [];
const translations = new Map();

for (const catalog of await getCatalogs(getConfig())) {
  const arabic = (await catalog.read('ar')) ?? {};
  for (const [id, { message }] of Object.entries(await catalog.collect())) {
    const translation = arabic[id]?.translation;
    const complain = (problem) =>
      problems.push(`${catalog.getFilename('ar')}: ${problem}: ${message}`);
    if (!translation) complain('not translated');
    else if ((translations.get(id) ?? translation) !== translation) complain('translated two ways');
    else if (
      message.includes(', plural,') &&
      !ARABIC_PLURALS.every((form) => translation.includes(`${form} {`))
    ) {
      complain('needs all six plural forms');
    }
    if (translation) translations.set(id, translation);
  }
}

console.log(problems.join('\n') || `${translations.size} messages are translated.`);
if (problems.length > 0) process.exit(1);
