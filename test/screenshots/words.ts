import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { setupI18n } from '@lingui/core';

/** The app's messages in a language, by their English. */
export async function catalogOf(language) {
  const catalogs = await getCatalogs(getConfig());
  const parts = await Promise.all(catalogs.map((catalog) => catalog.read(language)));
  return Object.fromEntries(
    parts.flatMap(Object.values).map(({ message, translation }) => [message, translation]),
  );
}

/** Gives the app's words in a language, from their English and any placeholders' values. */
export async function wordsIn(language) {
  const i18n = setupI18n({ locale: language, messages: { [language]: await catalogOf(language) } });
  return (english, values?) => i18n._(english, values);
}
