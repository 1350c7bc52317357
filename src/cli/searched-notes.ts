import type { Doc } from '../core/merge/doc';
import type { Note } from '../core/notes/note';
import { once } from '../core/search/collections';
import type { NoteSource } from '../core/search/single-query';
import { readSnapshot } from '../core/vault/snapshot';
import { peekIntoVaultFile } from '../core/vault/vault-file';
import { machine } from './machine';
import { docsIn, liveNotes, type FileOptions, type OpenedFile } from './open-file';

/** Among equal matches the last note comes first, as the newest does in the app. */
const oldestFirst = (docs: readonly Doc[]): Note[] =>
  liveNotes(docs).sort((a, b) => a.updatedAt - b.updatedAt);

/**
 * The notes of a file, oldest first. Of a backup, only the wanted docs are parsed. Whatever goes
 * wrong that way is left to the importer, which reads every layout and words every failure.
 */
export async function searchedNotes(file: OpenedFile, options: FileOptions): Promise<NoteSource> {
  const { bytes, passphrase } = file;
  const imported = once(() => docsIn(file, options).then(oldestFirst));
  const unparsed =
    passphrase && (await peekIntoVaultFile(bytes, passphrase, machine).catch(() => undefined));
  const parsed = async (
    texts: readonly string[],
    isWanted: (json: string) => boolean,
  ): Promise<Doc[]> => {
    const merge = texts.filter(isWanted).map((json): unknown => JSON.parse(json));
    return readSnapshot({ merge }, { clock: machine.clock, trustMerge: true });
  };
  return (isWanted = () => true) =>
    unparsed ? parsed(unparsed, isWanted).then(oldestFirst, imported) : imported();
}
