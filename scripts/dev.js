// Runs Expo's development server, which shows each edit without a reload. Arguments go on to `expo start`.
const { runOrExit } = require('./lib/run');

// Not the port of `npm start`, so that both can run, and unfinished code cannot touch the data kept there.
const PORT = process.env.PORT ?? '8082';

console.log('Drag lists do nothing under the development server: try them with `npm start`.\n');
runOrExit('npx', ['expo', 'start', '--web', '--port', PORT, ...process.argv.slice(2)]);
