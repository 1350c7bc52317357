/** `npm run demo:sync`: the built app as two devices, which sync through the stand-in. */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { startServer } from '../../src/cli/server';
import { CLIENTS } from './accounts';
import { startStandIn } from './stand-in';

const ROOT = 'dist/web';

if (!existsSync(`${ROOT}/index.html`)) {
  const { status } = spawnSync(process.execPath, ['scripts/build.mjs'], { stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

const standIn = await startStandIn();
const config = { googleClientId: CLIENTS.web, googleEndpoints: standIn.endpoints };
// A browser keeps separate storage for each port. Free ports make two new devices at each run.
const startDevice = () => startServer({ port: 0, root: ROOT, config });
const [first, second] = [await startDevice(), await startDevice()];

console.log(`Device A  ${first.url}
Device B  ${second.url}

On each, open Settings, then Sync, and sign in with the same account and passphrase.
Nothing reaches Google: the stand-in at ${standIn.endpoints.api} keeps its files in memory.
Press Ctrl+C to stop.`);
