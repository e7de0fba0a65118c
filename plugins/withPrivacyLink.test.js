const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { addPrivacyLink, PRIVACY_URL } = require('./withPrivacyLink');

const TEMPLATE = path.join(__dirname, '../node_modules/expo/template.tgz');
const MAIN_ACTIVITY = 'package/android/app/src/main/java/com/helloworld/MainActivity.kt';
const template = execFileSync('tar', ['-xzOf', TEMPLATE, MAIN_ACTIVITY], { encoding: 'utf8' });

test('Expo’s main activity rewrites the link before React Native sees it, cold and warm', () => {
  const kotlin = addPrivacyLink(template);
  expect(kotlin).toMatch(/rewritePrivacyIntent\(intent\)\n\s*super\.onCreate\(/);
  expect(kotlin).toMatch(/rewritePrivacyIntent\(intent\)\) setIntent\(intent\)\n\s*super\.onNewIntent\(/);
  expect(kotlin).toContain(`Uri.parse("${PRIVACY_URL}")`);
  expect(addPrivacyLink(kotlin)).toBe(kotlin);
});

test('a main activity of another form stops the build', () => {
  expect(() => addPrivacyLink('class MainActivity : ReactActivity() {\n}\n')).toThrow(/super\.onCreate/);
});
