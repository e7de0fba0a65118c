const path = require('node:path');
const { buildSync } = require('esbuild');
const { ROOT } = require('./run');

/** Bundles a script that imports the app's own modules, so that Node can run it. Returns the bundle's path. */
function bundleForNode(entry) {
  const name = path.relative(ROOT, path.resolve(ROOT, entry)).replace(/\W/g, '-');
  const outfile = path.join(ROOT, 'node_modules/.cache/scripts', `${name}-${process.pid}.cjs`);
  buildSync({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    alias: { 'expo-crypto': './scripts/lib/nodeCrypto.js' },
    external: ['@babel/core', '@playwright/test', 'esbuild', 'hermes-engine-cli'],
    // Scripts find the project's root from __dirname, which would otherwise be the bundle's folder.
    define: { __dirname: JSON.stringify(__dirname) },
    logLevel: 'error',
  });
  process.on('exit', () => require('node:fs').rmSync(outfile, { force: true }));
  return outfile;
}

module.exports = { bundleForNode };
