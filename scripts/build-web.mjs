import path from 'node:path';
import { ROOT, run } from './commands.mjs';
import { writeServiceWorker } from './service-worker.mjs';

run('expo', ['export', '--platform', 'web', '--output-dir', 'dist/web']);
await writeServiceWorker(path.join(ROOT, 'dist/web'));
