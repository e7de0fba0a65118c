const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { bundleForHermes } = require('./bundleForHermes');
const { findHermes } = require('./findHermes');

/** The VM reads no files, so bytes travel inside the script, as one character each. */
function withBytesAsText(key, value) {
  const original = this[key];
  return ArrayBuffer.isView(original) ? { $bytes: Buffer.from(original).toString('latin1') } : value;
}

/**
 * Runs a module's exported `main(input)` on the Hermes VM, and gives what it resolves with.
 * @param {unknown} input JSON, in which Uint8Arrays may stand
 * @param {{alias?: Record<string, string>}} options Packages that lie outside the project
 */
async function runOnHermes(entry, input = null, options = {}) {
  const vm = findHermes();
  if (!vm) throw new Error('Hermes has no build for this machine. Name one with HERMES_BIN.');
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'hermes-'));
  try {
    const script = path.join(folder, 'script.js');
    const inputText = JSON.stringify(JSON.stringify(input, withBytesAsText));
    fs.writeFileSync(script, `var HERMES_INPUT = ${inputText};\n${await bundleForHermes(entry, options)}`);
    const { stdout, stderr, error } = spawnSync(vm, [script], { encoding: 'utf8', maxBuffer: Infinity });
    if (error) throw error;
    const answer = stdout.trimEnd().split('\n').at(-1);
    if (!answer.startsWith('{"output":'))
      throw new Error(`Hermes failed:\n${stdout}\n${stderr.slice(-2000)}`);
    return JSON.parse(answer).output;
  } finally {
    fs.rmSync(folder, { recursive: true });
  }
}

module.exports = { runOnHermes };
