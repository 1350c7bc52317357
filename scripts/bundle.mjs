import { buildSync } from 'esbuild';
import path from 'node:path';

/** Compiles a TypeScript entry, given from the project's root, and returns the file to run. */
export function bundle(entry) {
  const outfile = path.resolve('.cache/run', entry.replace(/\.ts$/, '.mjs'));
  buildSync({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    sourcemap: 'inline',
    logLevel: 'warning',
  });
  return outfile;
}
