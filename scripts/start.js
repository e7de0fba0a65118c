// Serves the exported build, because the drag lists do nothing under Expo's development server.
const { spawn } = require('node:child_process');
const { serveBuild } = require('./lib/serve');

// A browser stores data per address, so falling back to another port would hide the user's data.
const PORT = Number(process.env.PORT ?? 8081);
const OPENER = { darwin: 'open', win32: 'explorer' }[process.platform] ?? 'xdg-open';

require('./build-web');

serveBuild(PORT).then(
  ({ url }) => {
    console.log(`\nRunning Log Watch is at ${url} (Ctrl+C stops it)`);
    spawn(OPENER, [url], { stdio: 'ignore' }).on('error', () =>
      console.log('Open that address in a browser.'),
    );
  },
  (error) => {
    console.error(`Cannot serve on port ${PORT} (${error.code}). Free it, or set PORT.`);
    process.exit(1);
  },
);
