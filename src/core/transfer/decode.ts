import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { ImportError } from './report';

/** The text in these bytes. A byte-order mark overrides `label`; garbled text is refused. */
export function decode(bytes: Uint8Array, label = 'utf-8'): string {
  const encoding = getBOMEncoding(bytes) ?? normalizeEncoding(label);
  if (!encoding) throw new ImportError({ kind: 'unknown-encoding', encoding: label });
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError({ kind: 'wrong-encoding', encoding });
  }
}
