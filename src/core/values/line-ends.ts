/** A browser's input drops a carriage return or makes a line feed of it, which would alter a key. */
const LINE_END = /\r\n?|\n/g;

export const withLineFeeds = (text: string): string => text.replace(LINE_END, '\n');

/** What was typed, with the line end that `saved` has throughout, if it has one. */
export function withLineEndsOf(saved: string, typed: string): string {
  const [lineEnd, other] = new Set(saved.match(LINE_END));
  return lineEnd && !other ? typed.replace(LINE_END, lineEnd) : typed;
}
