// Usage: node scripts/run-bundled.js ENTRY [ARGUMENT…]. The entry sees its own arguments from process.argv[2].
const { bundleForNode } = require('./lib/bundle');

const [entry] = process.argv.splice(2, 1);
const bundle = bundleForNode(entry);
// npm runs scripts in the project's root, but relative paths mean the folder that the user is in.
process.chdir(process.env.INIT_CWD ?? process.cwd());
require(bundle);
