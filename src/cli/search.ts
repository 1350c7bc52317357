import type { Hit } from '../core/search/hit';
import type { SearchResult } from '../core/search/search-index';
import type { NoteSource } from '../core/search/single-query';
import { openFile, type FileOptions } from './open-file';
import { searchedNotes } from './searched-notes';
import { escapeControls, plainLine, print, report } from './terminal';

export interface SearchOptions extends FileOptions {
  json?: boolean;
  limit: number;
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

type Answering = (source: NoteSource) => Promise<void>;

async function answeringOne(query: string, { json, limit }: SearchOptions): Promise<Answering> {
  const { singleQuery } = await import('../core/search/single-query');
  const answer = singleQuery(query, limit);
  return async (source) => print((json ? asJson : asLines)(await answer(source)));
}

async function answeringEachLine({ json, limit }: SearchOptions): Promise<Answering> {
  const { SearchIndex } = await import('../core/search/search-index');
  const { createInterface } = await import('node:readline');
  return async (source) => {
    const index = new SearchIndex();
    for (const note of await source()) index.set(note);
    for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
      const result = index.search(line, { limit });
      // An empty line ends each answer, so that a reader can tell them apart.
      await print(json ? asJson(result) : `${asLines(result)}\n`);
    }
  };
}

export async function search(name: string, query: string, options: SearchOptions): Promise<void> {
  const file = await openFile(name);
  // The engine and its vocabulary load while other threads derive the key and decrypt.
  const [source, answer] = await Promise.all([
    searchedNotes(file, options),
    query === '-' ? answeringEachLine(options) : answeringOne(query, options),
  ]);
  await answer(source);
}
