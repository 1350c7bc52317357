// Runs a TypeScript file on Node: `node scripts/run.mjs FILE [ARGS]`.
import { spawnSync } from 'node:child_process';
import { ensureInstalled } from './install.mjs';

ensureInstalled();
const { bundle } = await import('./bundle.mjs');
const [entry, ...args] = process.argv.slice(2);
const { status } = spawnSync(process.execPath, ['--enable-source-maps', bundle(entry), ...args], {
  stdio: 'inherit',
});
process.exit(status ?? 1);
