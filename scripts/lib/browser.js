const { existsSync } = require('node:fs');
const path = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** The path of a Chromium for tests: CHROMIUM_PATH, then the system's, then Playwright's own. */
function findChromium() {
  const onPath = process.env.PATH.split(path.delimiter).flatMap((dir) =>
    NAMES.map((name) => path.join(dir, name)),
  );
  const playwrights = require('@playwright/test').chromium.executablePath();
  return [process.env.CHROMIUM_PATH, ...onPath, MAC_CHROME, playwrights].find(
    (file) => file && existsSync(file),
  );
}

const launchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
});

module.exports = { findChromium, launchOptions };
