const { execFileSync } = require('node:child_process');
const { mkdirSync } = require('node:fs');
const path = require('node:path');

const root = path.resolve(__dirname, '..');

/** Turns the translation catalogs into the modules that the app imports. */
module.exports = function compileMessages() {
  mkdirSync(path.join(root, 'src/locale/compiled'), { recursive: true });
  const lingui = path.join(root, 'node_modules/@lingui/cli/dist/lingui-compile.js');
  execFileSync(process.execPath, [lingui, '--workers', '1'], { cwd: root });
};
