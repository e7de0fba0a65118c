const path = require('node:path');

/** Where hermes-engine-cli keeps its VM. Macs with Apple's chips run the x86-64 build through Rosetta. */
const BUILDS = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};

/** The path of a Hermes VM: HERMES_BIN, then the packaged one. Null where that has no build. */
function findHermes() {
  if (process.env.HERMES_BIN) return process.env.HERMES_BIN;
  const build = BUILDS[`${process.platform}-${process.arch}`];
  return build ? path.join(path.dirname(require.resolve('hermes-engine-cli/package.json')), build) : null;
}

module.exports = { findHermes };
