import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Other projects' export files and reference tables, which are not part of this repository.
const FOLDER = path.resolve(process.env.SAMPLES_DIR ?? '../shared/samples');

export const hasSamples = existsSync(FOLDER);
export const samplePath = (name) => path.join(FOLDER, name);
export const readSample = (name) => readFileSync(samplePath(name));

/** A Jest `test` that is reported as skipped, with the reason, where the samples are absent. */
export const testWithSamples = (name, body) =>
  hasSamples ? test(name, body) : test.skip(`${name} (skipped: no samples folder)`, body);
