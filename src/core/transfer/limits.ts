import { ImportError } from './report';

export const MAX_BYTES = 100 * 1024 * 1024;
const MAX_ITEMS = 100_000;
export const MAX_DEPTH = 64;

/** A file picker can call this with a file's size, before it reads the file. */
export function checkSize(bytes: number): void {
  if (bytes > MAX_BYTES) throw new ImportError({ kind: 'too-large', limit: MAX_BYTES });
}

export function checkCount(items: number): void {
  if (items > MAX_ITEMS) throw new ImportError({ kind: 'too-many-items', limit: MAX_ITEMS });
}

export function checkDepth(levels: number): void {
  if (levels > MAX_DEPTH) throw new ImportError({ kind: 'too-deep', limit: MAX_DEPTH });
}
