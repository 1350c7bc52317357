// npm runs this before it packs the project, and also after every install in the checkout.
// Only a package needs the build.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { ROOT } from './commands.mjs';

const { env } = process;
const packing = ['pack', 'publish'].includes(env.npm_command);
// From a git URL, npm installs in its own clone, and then packs that for the user's project.
const installedElsewhere =
  env.npm_config_global === 'true' || realpathSync(env.npm_config_local_prefix ?? ROOT) !== ROOT;
// npm 10 runs this script even under `npm pack --ignore-scripts`.
const declined = env.npm_config_ignore_scripts === 'true';

if ((packing || installedElsewhere) && !declined) {
  const { status } = spawnSync(process.execPath, ['scripts/build.mjs'], {
    cwd: ROOT,
    // Standard output belongs to npm, which prints the package's name there.
    stdio: ['ignore', process.stderr, process.stderr],
    // The build installs its tools here, whatever the outer npm was asked to do.
    env: { ...env, npm_config_global: 'false', npm_config_dry_run: 'false' },
  });
  process.exitCode = status ?? 1;
}
