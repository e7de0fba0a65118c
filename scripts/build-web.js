const { runOrExit } = require('./lib/run');

runOrExit('npx', ['expo', 'export', '--platform', 'web', '--output-dir', 'dist']);
