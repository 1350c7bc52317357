import { ensureChromium } from './chromium.mjs';
import { run } from './commands.mjs';

run('node', ['scripts/build.mjs', '--if-stale']);
ensureChromium();
run('jest', ['--maxWorkers=100%']);
run('playwright', ['test']);
