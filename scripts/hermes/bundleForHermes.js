const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { build } = require('esbuild');
const { ROOT } = require('../lib/run');

const CACHE = path.join(ROOT, 'node_modules/.cache/hermes');
/** The packaged VM needs the older syntax. Phones get `hermes-stable`. */
const PROFILE = process.env.HERMES_PROFILE ?? 'hermes-v0';
const PRESET = [
  'babel-preset-expo',
  { unstable_transformProfile: PROFILE, disableImportExportTransform: true },
];

/** Babel takes seconds, so each file's result is kept until the file changes. */
function transformFile(filename) {
  const source = fs.readFileSync(filename, 'utf8');
  const cached = path.join(
    CACHE,
    createHash('sha1')
      .update(JSON.stringify([PRESET, source]))
      .digest('hex'),
  );
  if (fs.existsSync(cached)) return fs.readFileSync(cached, 'utf8');

  const options = { cwd: ROOT, filename, configFile: false, sourceType: 'unambiguous', compact: false };
  const { code } = require('@babel/core').transformSync(source, { ...options, presets: [PRESET] });
  // Another process may be reading the same file.
  fs.writeFileSync(`${cached}.${process.pid}`, code);
  fs.renameSync(`${cached}.${process.pid}`, cached);
  return code;
}

const babel = {
  name: 'babel',
  setup: ({ onLoad }) =>
    onLoad({ filter: /\.([cm]?js|ts)$/ }, ({ path: file }) =>
      /@babel.runtime/.test(file) ? null : { contents: transformFile(file) },
    ),
};

/** One script for the Hermes VM that runs the entry's `main`. Packages are picked as Metro does for a phone. */
async function bundleForHermes(entry, { alias } = {}) {
  fs.mkdirSync(CACHE, { recursive: true });
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    stdin: {
      contents: `import { runMain } from './scripts/hermes/runMain';
        import { main } from ${JSON.stringify(path.resolve(ROOT, entry))};
        runMain(main);`,
      resolveDir: ROOT,
    },
    bundle: true,
    write: false,
    format: 'iife',
    platform: 'neutral',
    // The VM gives all turns of a loop one `let`, so esbuild's own helpers must do without.
    supported: { 'const-and-let': false, 'dynamic-import': false },
    mainFields: ['react-native', 'browser', 'module', 'main'],
    conditions: ['react-native'],
    resolveExtensions: ['.js', '.ts', '.json'],
    nodePaths: [path.join(ROOT, 'node_modules')],
    alias: {
      ...alias,
      'expo-crypto': './scripts/hermes/standIns/expoCrypto.js',
      'expo-linking': './scripts/hermes/standIns/expoLinking.js',
    },
    define: { 'process.env.NODE_ENV': '"production"', __DEV__: 'false' },
    plugins: [babel],
    logLevel: 'error',
  });
  return outputFiles[0].text;
}

module.exports = { bundleForHermes };
