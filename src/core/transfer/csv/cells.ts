/**
 * Keeps a spreadsheet from running or rewriting a cell, in a way that can be undone exactly.
 * An apostrophe goes before a formula, and before digits that Excel would shorten or round.
 */
import { parsedJson } from '../loose';

const RISKY = /^'*(?:\s*[=+\-@＝＋－＠]|[\t\n]|0\d+$|\d{12,}$)|^'+"/;

/** Control characters, carriage returns among them, and halves of a surrogate pair. */
// eslint-disable-next-line no-control-regex
const FRAGILE = /[\0-\x08\x0b-\x1f\ud800-\udfff]/u;

export function guardedCell(value: string): string {
  if (FRAGILE.test(value)) return `'${JSON.stringify(value)}`;
  return RISKY.test(value) ? `'${value}` : value;
}

export function cellValue(cell: string): string {
  if (!cell.startsWith("'")) return cell;
  const rest = cell.slice(1);
  const spelledOut = rest.startsWith('"') ? parsedJson(rest) : undefined;
  if (typeof spelledOut === 'string') return spelledOut;
  return RISKY.test(rest) ? rest : cell;
}
