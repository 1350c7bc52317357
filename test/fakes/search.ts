import { EMPTY_CONTENT } from '../../src/core/notes/note';
import { SearchIndex } from '../../src/core/search/search-index';

export const field = (label, value, type = 'text') => ({ id: label, label, value, type });

/** `content` is a title, or some of a note's properties. */
export const noteOf = (id, content) => ({
  ...EMPTY_CONTENT,
  id: String(id),
  createdAt: 0,
  updatedAt: 0,
  deletedAt: null,
  ...(typeof content === 'string' ? { title: content } : content),
});

export function indexOf(...contents) {
  const index = new SearchIndex();
  contents.forEach((content, id) => index.set(noteOf(id, content)));
  return index;
}

export const titlesFor = (index, query, limit) =>
  index.search(query, { limit }).hits.map(({ title }) => title);
