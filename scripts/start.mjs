import { run } from './commands.mjs';

run('node', ['scripts/build.mjs', '--if-stale']);
run('node', ['dist/cli/secure-notes.mjs', ...process.argv.slice(2)]);
