/** How a file that is not UTF-8 would read in each encoding, so that the user can tell by eye. */
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { isZip } from '../../core/transfer/signatures';

const CODE_PAGES = [
  'windows-1256',
  'windows-1252',
  'iso-8859-6',
  'macintosh',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
] as const;
const WIDE = ['utf-16le', 'utf-16be'] as const;

export type Encoding = (typeof CODE_PAGES | typeof WIDE)[number];

export interface Sample {
  readonly encoding: Encoding;
  readonly text: string;
}

const WINDOW_BYTES = 4096;
const LEAD_BYTES = 32;
const SAMPLE_CELLS = 6;
const SAMPLE_CHARACTERS = 80;
const CELL_EDGE = /[,;:="<>\t\r\n]+/;
const BEYOND_ASCII = /[^ -~]/;
/** No text holds these: a byte that the encoding lacks, or a control character. */
const GARBLED = /[\ufffd\u0080-\u009f]/;

/** Plain ASCII reads the same in every code page, so it is left out, and most passwords with it. */
function sampleOf(window: Uint8Array, encoding: Encoding, wide: boolean): Sample[] {
  const decoded = new TextDecoder(encoding).decode(window, { stream: true });
  if (GARBLED.test(decoded)) return [];
  const cells = decoded.split(CELL_EDGE).filter((cell) => (wide ? cell : BEYOND_ASCII.test(cell)));
  const text = [...new Set(cells)].slice(0, SAMPLE_CELLS).join(' · ');
  return [{ encoding, text: text.slice(0, SAMPLE_CHARACTERS) }];
}

/** Empty where no choice would help: a byte-order mark overrides it, and an archive hides its text. */
export function encodingSamples(bytes: Uint8Array): Sample[] {
  if (getBOMEncoding(bytes) || isZip(bytes)) return [];
  const wide = bytes.subarray(0, WINDOW_BYTES).includes(0);
  const start = wide ? 0 : Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - LEAD_BYTES);
  const window = bytes.subarray(start, start + WINDOW_BYTES);
  return (wide ? WIDE : CODE_PAGES).flatMap((encoding) => sampleOf(window, encoding, wide));
}
