const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
} = require('expo/config-plugins');

/** AsyncStorage's own limit is 6 MB, which a lifetime of workouts outgrows. */
const STORAGE_MB = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' };

const listDomains = (rule) =>
  ['root', 'file', 'database', 'sharedpref', 'external']
    .map((domain) => `    <${rule} domain="${domain}" path="." />`)
    .join('\n');

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${listDomains('exclude')}
  </cloud-backup>
  <device-transfer>
${listDomains('include')}
  </device-transfer>
</data-extraction-rules>
`;

async function writeRules(config) {
  const folder = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'data_extraction_rules.xml'), RULES);
  return config;
}

function nameRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

function raiseLimit(config) {
  config.modResults = [...config.modResults.filter(({ key }) => key !== STORAGE_MB.key), STORAGE_MB];
  return config;
}

/** From Android 12 these rules decide: nothing goes to a cloud, and all moves directly to the user's next phone. */
module.exports = function withAndroidStorage(config) {
  const withRules = withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
  return withGradleProperties(withRules, raiseLimit);
};
