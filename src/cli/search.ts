import { createInterface } from 'node:readline';
import type { Hit } from '../core/search/hit';
import { SearchIndex, type SearchResult } from '../core/search/search-index';
import { liveNotes, openFile, type FileOptions } from './open-file';
import { escapeControls, plainLine, print, report } from './terminal';

export interface SearchOptions extends FileOptions {
  json?: boolean;
  limit: number;
}

async function indexOf(file: string, options: FileOptions): Promise<SearchIndex> {
  const { docs } = await openFile(file, options, { trustBackup: true });
  const notes = liveNotes(docs);
  const index = new SearchIndex();
  // Among equal matches the note set last comes first, as the newest does in the app.
  for (const note of notes.sort((a, b) => a.updatedAt - b.updatedAt)) index.set(note);
  return index;
}

function asJson({ hits, partial }: SearchResult): string {
  const records = hits.map(({ id, title, details }) => {
    const { place, label, snippet, secret, why } = details();
    return {
      title,
      id,
      place,
      label: label?.text ?? null,
      snippet: snippet.text,
      secret,
      partial,
      why,
    };
  });
  return `${escapeControls(JSON.stringify(records))}\n`;
}

function hitLine({ title, details }: Hit): string {
  const { label, snippet, why } = details();
  const value = label ? `${label.text}: ${snippet.text}` : snippet.text;
  const reasons = why.map(({ typed, found }) => `${typed} → ${found}`).join(', ');
  return `${[title, value, reasons].map(plainLine).join('\t').trimEnd()}\n`;
}

function asLines({ hits, partial }: SearchResult): string {
  if (hits.length === 0) report('Nothing matches.');
  if (partial) report('No note has every word. These come closest:');
  return hits.map(hitLine).join('');
}

export async function search(file: string, query: string, options: SearchOptions): Promise<void> {
  const index = await indexOf(file, options);
  const answer = (text: string): string =>
    (options.json ? asJson : asLines)(index.search(text, { limit: options.limit }));
  if (query !== '-') return print(answer(query));
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    // An empty line ends each answer, so that a reader can tell them apart.
    await print(answer(line) + (options.json ? '' : '\n'));
  }
}
