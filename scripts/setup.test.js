const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

let folder;
const inFolder = (name) => path.join(folder, name);

/** Like npm, it makes node_modules and, if there is none, a lock file. */
const FAKE_NPM = `#!/bin/sh
echo "$1" >> calls
mkdir -p node_modules
[ -f package-lock.json ] || echo '{"written": true}' > package-lock.json
`;

beforeEach(() => {
  folder = fs.mkdtempSync(path.join(os.tmpdir(), 'install-'));
  for (const name of ['package.json', 'scripts/install.js', 'scripts/dev.js', 'scripts/lib/run.js']) {
    fs.cpSync(path.join(__dirname, '..', name), inFolder(name));
  }
  fs.writeFileSync(inFolder('npm'), FAKE_NPM, { mode: 0o755 });
  fs.writeFileSync(inFolder('npx'), '#!/bin/sh\necho "$@" >> calls\n', { mode: 0o755 });
});
afterEach(() => fs.rmSync(folder, { recursive: true }));

/** Returns the npm and npx commands that were run so far. */
function runScript(name, ...args) {
  const env = { PATH: folder + path.delimiter + process.env.PATH };
  execFileSync(process.execPath, [inFolder(`scripts/${name}.js`), ...args], { env });
  return fs.readFileSync(inFolder('calls'), 'utf8').trim().split('\n');
}

const testWithShell = process.platform === 'win32' ? test.skip : test;

testWithShell('a copy made by `npm pack`, which has no lock file, installs once', () => {
  expect(runScript('install')).toEqual(['install']);
  expect(runScript('install')).toEqual(['install']);
});

testWithShell('a clone installs by its lock file, and again only when that changes', () => {
  fs.writeFileSync(inFolder('package-lock.json'), '{}');
  runScript('install');
  expect(runScript('install')).toEqual(['ci']);
  fs.writeFileSync(inFolder('package-lock.json'), '{"changed": true}');
  expect(runScript('install')).toEqual(['ci', 'ci']);
});

testWithShell('the development server has a port of its own, and takes Expo’s arguments', () => {
  expect(runScript('dev', '--clear')).toEqual(['expo start --web --port 8082 --clear']);
});
