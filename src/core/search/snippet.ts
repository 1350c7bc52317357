import type { Range } from './normalize';

const SNIPPET_LENGTH = 90;
const LEAD = 20;

export interface Highlighted {
  readonly text: string;
  /** In order, and never touching. */
  readonly ranges: readonly Range[];
}

export function highlighted(text: string, ranges: readonly Range[]): Highlighted {
  const merged: Range[] = [];
  for (const range of ranges.slice().sort((a, b) => a.start - b.start)) {
    const last = merged.at(-1);
    if (!last || range.start > last.end) merged.push(range);
    else merged[merged.length - 1] = { start: last.start, end: Math.max(last.end, range.end) };
  }
  return { text, ranges: merged };
}

/** Steps back from the middle of a surrogate pair. */
const boundary = (text: string, at: number): number =>
  /[\udc00-\udfff]/.test(text.charAt(at)) ? Math.max(0, at - 1) : at;

/** One line around the first highlight, with "…" where text was cut. */
export function excerpt(text: string, found: readonly Range[]): Highlighted {
  const { ranges } = highlighted(text, found);
  const first = ranges[0]?.start ?? 0;
  let from = 0;
  if (text.length > SNIPPET_LENGTH && first > LEAD) {
    const gap = text.slice(first - LEAD, first).search(/\s/);
    from = boundary(text, first - LEAD + gap + 1);
  }
  const to = boundary(text, Math.min(text.length, from + SNIPPET_LENGTH));
  const opening = from > 0 ? '…' : '';
  const shift = opening.length - from;
  return {
    text: opening + text.slice(from, to).replace(/[\n\r\t]/g, ' ') + (to < text.length ? '…' : ''),
    ranges: ranges
      .filter(({ start }) => start < to)
      .map(({ start, end }) => ({ start: start + shift, end: Math.min(end, to) + shift })),
  };
}
