import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { forEachInSlices } from '../slices';
import { checkCount, checkSize } from './limits';
import type { Pace } from './progress';
import { ImportError } from './report';

/** Deflate gives at most about a thousand bytes for one, so a false size is caught early. */
const STEP_BYTES = 8 * 1024;
const FLAGS_AT = 6;
const AES_METHOD = 99;

export interface Archive {
  readonly names: readonly string[];
  read(name: string): Promise<Uint8Array>;
}

const damaged = (): ImportError => new ImportError({ kind: 'damaged', syntax: 'zip' });
const encrypted = (): ImportError => new ImportError({ kind: 'unreadable', file: 'zip-encrypted' });

function statedSizes(zip: Uint8Array): Map<string, number> {
  const sizes = new Map<string, number>();
  let total = 0;
  let count = 0;
  if ((zip[FLAGS_AT] ?? 0) & 1) throw encrypted();
  unzipSync(zip, {
    filter({ name, originalSize, compression }) {
      if (compression === AES_METHOD) throw encrypted();
      checkSize((total += originalSize));
      checkCount((count += 1));
      // macOS adds a twin of each file.
      if (!/\/$|^__MACOSX\/|\.DS_Store$/.test(name)) sizes.set(name, originalSize);
      return false;
    },
  });
  return sizes;
}

async function inflate(zip: Uint8Array, name: string, size: number, { clock }: Pace) {
  const bytes = new Uint8Array(size);
  let filled = 0;
  let done = false;
  const unzip = new Unzip((file) => {
    if (file.name !== name || done) return;
    file.ondata = (error, piece, final) => {
      if (error || filled + piece.length > size) throw damaged();
      bytes.set(piece, filled);
      filled += piece.length;
      done = final;
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  function* steps(): Generator<number> {
    for (let at = 0; at < zip.length && !done; at += STEP_BYTES) yield at;
  }
  await forEachInSlices(clock, steps(), (at) =>
    unzip.push(zip.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= zip.length),
  );
  if (filled !== size) throw damaged();
  return bytes;
}

function refuse(error: unknown): never {
  throw error instanceof ImportError ? error : damaged();
}

/** Refuses an archive whose files add up to more than the limit, and unpacks only what is read. */
export function openArchive(zip: Uint8Array, pace: Pace): Archive {
  try {
    const sizes = statedSizes(zip);
    return {
      names: [...sizes.keys()],
      read: (name) => inflate(zip, name, sizes.get(name) ?? 0, pace).catch(refuse),
    };
  } catch (error) {
    return refuse(error);
  }
}
