import { run } from './commands.mjs';

run('expo', ['export', '--platform', 'web', '--output-dir', 'dist/web']);
