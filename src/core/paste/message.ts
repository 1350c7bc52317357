/** Reads text from anywhere: labelled lines, however untidy, among sentences. */
import { withoutDirectionMarks } from '../characters';
import type { DayOrder } from '../dates/parse';
import type { Language } from '../language';
import { meaningOf, namesSecret } from '../values/labels';
import { guessEntry, markedEntry, showsSecret, type Entry } from './entry';
import type { Pasted } from './fill';
import { CONTINUATION, splitLine, splitNotes, unquoted, type Line } from './line';
import { SECRETS } from './secrets';
import { readSentence } from './sentence';

interface Options {
  readonly language: Language;
  readonly order?: DayOrder;
}

const LONGEST_LABEL = 60;
const MOST_LABEL_WORDS = 5;
const LONGEST_TITLE = 120;
const NOT_A_TITLE = /^(dear|hello|hi)\b|^(عزيز|عميلنا|مرحب|السلام)|[.,،:!?؟]$/i;

/** Without bullets, list numbers, and the stars that chat apps use for bold. */
const undecorated = (text: string): string =>
  withoutDirectionMarks(text)
    .trim()
    .replace(/^(?:[-•–*] |\d{1,2}[.)] )/, '')
    .replace(/^\*{1,2}([^*:]{1,60})(?:\*{1,2}:|:\*{1,2})/, '$1:')
    .replace(/^([^:\t=]{1,60})(?:\t| = )/, '$1: ');

function labelled(text: string): Line | null {
  const plain = undecorated(text);
  const line = splitLine(plain);
  if (!line) return null;
  const label = unquoted('label', line.label.trim());
  const isTimeOrLink = /^[^:]*(?:[ \n]\d\d?:\d\d|:\/\/)|^\d+:/.test(plain);
  const isSentence = /[,،]| is$| ه[وي]$/.test(label) || label.split(' ').length > MOST_LABEL_WORDS;
  if (label === '' || label.length > LONGEST_LABEL || isTimeOrLink || isSentence) return null;
  return { role: line.role, label, value: unquoted('value', line.value.trim()) };
}

const hasKnownLabel = (text: string): boolean => meaningOf(labelled(text)?.label ?? '') !== null;

/** "Bank: A, IBAN: B" is two lines. */
function pairsOn(line: string): string[] {
  const pieces = line.split(/([,،;|] )(?=[^:,،;|]{1,40}:)/);
  if (pieces.length === 1 || !labelled(line)) return [line];
  return pieces
    .map((piece, at) => (at % 2 === 1 && hasKnownLabel(pieces[at + 1] ?? '') ? '\n' : piece))
    .join('')
    .split('\n');
}

/** A label's value may go on in indented lines, or stand alone on the next line. */
function valueAt(lines: readonly string[], at: number, line: Line): string[] {
  const next = lines[at + 1]?.trim();
  if (line.value === '') {
    const isValue = next && meaningOf(line.label) !== null && !hasKnownLabel(next);
    return isValue && (namesSecret(line.label) || !labelled(next)) ? ['', next] : [];
  }
  const parts = [line.value];
  for (let more = lines[at + 1]; more?.startsWith(CONTINUATION); more = lines[at + parts.length]) {
    if (lines[at]?.startsWith(CONTINUATION) || hasKnownLabel(more)) break;
    parts.push(more.slice(CONTINUATION.length));
  }
  return parts;
}

/** A secret inside another value moves to a field of its own. */
function entriesOf(label: string, value: string, options: Options): Entry[] {
  const entry = guessEntry(label, value, options.order);
  if (!showsSecret(entry)) return [entry];
  const { entries, rest } = readSentence(value, options, SECRETS);
  return [{ ...entry, value: rest }, ...entries];
}

export function readMessage(text: string, options: Options): Pasted {
  const split = splitNotes(text.replace(/\r\n?/g, '\n'));
  const lines = split.lines.flatMap(pairsOn);
  const first = lines.findIndex((line) => line.trim() !== '');
  const entries: Entry[] = [];
  const rest: string[] = [];
  let title = '';
  for (let at = 0; at < lines.length; at++) {
    const written = lines[at] ?? '';
    const line = labelled(written);
    const parts = line ? valueAt(lines, at, line) : [];
    if (line && parts.length > 0) {
      const { role, label } = line;
      const value = parts.join('\n').replace(/^\n/, '');
      if (role) entries.push(markedEntry(role, label, value));
      else for (const entry of entriesOf(label, value, options)) entries.push(entry);
      at += parts.length - 1;
      continue;
    }
    const plain = withoutDirectionMarks(written).trim();
    const sentence = readSentence(plain, options);
    const isPlain = sentence.entries.length === 0;
    for (const entry of sentence.entries) entries.push(entry);
    if (at === first && isPlain && plain.length <= LONGEST_TITLE && !NOT_A_TITLE.test(plain)) {
      title = unquoted('title', plain);
    } else if (isPlain) rest.push(written);
    else if (sentence.rest) rest.push(sentence.rest);
  }
  const notes = [rest.join('\n').trim(), split.notes].filter(Boolean).join('\n\n');
  return { title, entries, notes };
}
