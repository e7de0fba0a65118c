// Generates both native projects in a copy of this one, and checks what they would build. It needs no SDK.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { after, before, describe, test } = require('node:test');
const { XcodeProject } = require('@bacons/xcode');
const plist = require('@expo/plist').default;
const { AndroidConfig } = require('expo/config-plugins');
const { ROOT } = require('../lib/run');

const ID = 'org.example.check';
const SETTINGS = {
  APP_BUNDLE_ID: ID,
  APP_BUILD_NUMBER: '7',
  APPLE_TEAM_ID: 'TEAM123456',
  GOOGLE_MAPS_API_KEY: 'maps-key',
};
const LANGUAGES = fs.readdirSync(path.join(ROOT, 'src/locale/catalogues'));

const copy = fs.mkdtempSync(path.join(os.tmpdir(), 'prebuild-'));
const read = (file) => fs.readFileSync(path.join(copy, file), 'utf8');
const readPlist = (file) => ({ ...plist.parse(read(file)) });
const npx = (args, env = SETTINGS) =>
  execFileSync('npx', args.split(' '), {
    cwd: copy,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
const linked = (command) => JSON.parse(npx(`expo-modules-autolinking ${command} --json`));

before(() => {
  for (const part of ['app.config.js', 'package.json', 'assets', 'modules', 'plugins', 'targets']) {
    const filter = (file) => path.basename(file) !== '.build';
    fs.cpSync(path.join(ROOT, part), path.join(copy, part), { recursive: true, filter });
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'));
  npx('expo prebuild --no-install');
});
after(() => fs.rmSync(copy, { recursive: true }));

describe('iPhone', () => {
  const APP = 'ios/RunningLogWatch';

  test('our modules are linked, and each class that they name exists', () => {
    const { modules } = linked('resolve --platform apple');
    for (const name of fs.readdirSync(path.join(copy, 'modules'))) {
      const found = modules.find(({ packageName }) => packageName === name);
      assert.ok(found, `${name} is not linked`);
      const folder = `modules/${name}/ios`;
      const swift = fs.readdirSync(path.join(copy, folder)).map((file) => read(`${folder}/${file}`));
      for (const className of [...found.modules.map((each) => each.class), ...found.appDelegateSubscribers]) {
        assert.match(swift.join(), new RegExp(`public final class ${className}:`));
      }
    }
  });

  test('it is entitled to health and weather, and to nothing in iCloud', () => {
    assert.deepEqual(readPlist(`${APP}/RunningLogWatch.entitlements`), {
      'com.apple.developer.healthkit': true,
      'com.apple.developer.weatherkit': true,
    });
  });

  test('it explains health, location while in use and motion, and nothing else, in each language', () => {
    const info = readPlist(`${APP}/Info.plist`);
    const usages = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(usages.sort(), [
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      // expo-location links Core Motion whatever its options, so an upload without this is rejected.
      'NSMotionUsageDescription',
    ]);
    const english = JSON.parse(read('plugins/system-words/en.json')).ios;
    for (const key of usages) assert.equal(info[key], english[key]);
    assert.deepEqual(info.CFBundleLocalizations.sort(), LANGUAGES);
    for (const language of LANGUAGES) {
      const strings = read(`${APP}/Supporting/${language}.lproj/InfoPlist.strings`);
      for (const key of [...usages, 'CFBundleDisplayName'])
        assert.match(strings, RegExp(`${key} = "[^"]+";`));
    }
  });

  test('it does not ask for an approximate location, since the watch shares the permission', () => {
    assert.equal(readPlist(`${APP}/Info.plist`).NSLocationDefaultAccuracyReduced, undefined);
  });

  test('a scene delegate that Expo ships starts React Native, and the app delegate does not', () => {
    const { UISceneConfigurations } = readPlist(`${APP}/Info.plist`).UIApplicationSceneManifest;
    const [{ UISceneDelegateClassName }] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const sceneDelegate = read('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift');
    assert.ok(sceneDelegate.includes(`@objc(${UISceneDelegateClassName})`));

    const appDelegate = read(`${APP}/AppDelegate.swift`);
    assert.match(appDelegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
    assert.match(appDelegate, /reactNativeFactory = factory/);
    assert.doesNotMatch(appDelegate, /startReactNative|UIWindow\(/);
  });

  test('our subscribers hear of a launch from the app delegate, so also of one that has no scene', () => {
    assert.match(read(`${APP}/AppDelegate.swift`), /super\.application\(application, didFinishLaunching/);
    const ours = fs.readdirSync(path.join(copy, 'modules'));
    const subscribers = linked('resolve --platform apple')
      .modules.filter(({ packageName }) => ours.includes(packageName))
      .flatMap(({ packageName, appDelegateSubscribers }) =>
        appDelegateSubscribers.map((name) => read(`modules/${packageName}/ios/${name}.swift`)),
      );
    assert.notEqual(subscribers.length, 0);
    for (const swift of subscribers) assert.match(swift, /didFinishLaunchingWithOptions/);
  });

  test('it has the background task, no background location, no updates, and storage outside backups', () => {
    const info = readPlist(`${APP}/Info.plist`);
    assert.deepEqual(info.UIBackgroundModes.sort(), ['fetch', 'processing']);
    assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
      'com.expo.modules.backgroundtask.processing',
    ]);
    assert.equal(readPlist(`${APP}/Supporting/Expo.plist`).EXUpdatesEnabled, false);
    assert.notEqual(info.RCTAsyncStorageExcludeFromBackup, false);
  });
});

describe('Apple Watch', () => {
  const targets = () =>
    XcodeProject.open(path.join(copy, 'ios/RunningLogWatch.xcodeproj/project.pbxproj')).rootObject.props
      .targets;
  const byName = (pick) => Object.fromEntries(targets().map((target) => [target.props.name, pick(target)]));
  const setting = (name) => byName((target) => target.getDefaultConfiguration().props.buildSettings[name]);

  test('the complication is embedded in the watch app, and that in the phone app', () => {
    const embedded = byName(({ props }) =>
      props.buildPhases
        .filter((phase) => phase.isa === 'PBXCopyFilesBuildPhase')
        .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef.props.path)),
    );
    assert.deepEqual(embedded, {
      RunningLogWatch: ['WatchApp.app'],
      WatchApp: ['WatchScore.appex'],
      WatchScore: [],
    });
  });

  test('each identifier extends its host’s, under one team and build number', () => {
    assert.deepEqual(setting('PRODUCT_BUNDLE_IDENTIFIER'), {
      RunningLogWatch: ID,
      WatchApp: `${ID}.watch`,
      WatchScore: `${ID}.watch.score`,
    });
    assert.equal(setting('INFOPLIST_KEY_WKCompanionAppBundleIdentifier').WatchApp, ID);
    assert.deepEqual(new Set(Object.values(setting('DEVELOPMENT_TEAM'))), new Set(['TEAM123456']));
    const { WatchApp, WatchScore } = setting('CURRENT_PROJECT_VERSION');
    const phone = readPlist('ios/RunningLogWatch/Info.plist').CFBundleVersion;
    assert.deepEqual([phone, WatchApp, WatchScore].map(String), ['7', '7', '7']);
  });

  test('both share the App Group, and the app may run a workout in the background', () => {
    const group = { 'com.apple.security.application-groups': [`group.${ID}.watch`] };
    assert.deepEqual(readPlist('ios/.targets/WatchScore/generated.entitlements'), group);
    assert.deepEqual(readPlist('ios/.targets/WatchApp/generated.entitlements'), {
      ...group,
      'com.apple.developer.healthkit': true,
    });
    const info = readPlist('targets/watch/Info.plist');
    assert.deepEqual(info.WKBackgroundModes, ['workout-processing']);
    assert.ok(info.UIBackgroundModes.includes('location'));
  });
});

describe('Android', () => {
  const MAIN = 'android/app/src/main';
  const readManifest = async () =>
    (await AndroidConfig.Manifest.readAndroidManifestAsync(path.join(copy, MAIN, 'AndroidManifest.xml')))
      .manifest;

  test('Health Connect is linked, for a version of Android that has it', () => {
    assert.ok(linked('react-native-config --platform android').dependencies['react-native-health-connect']);
    assert.match(read('android/gradle.properties'), /^android\.minSdkVersion=26$/m);
  });

  test('it reads health and never writes it, and knows only a coarse location while in use', async () => {
    const manifest = await readManifest();
    const named = (wanted) =>
      manifest['uses-permission']
        .filter(({ $ }) => ($['tools:node'] !== 'remove') === wanted)
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    const others = named(true).filter((name) => !name.startsWith('health.READ_'));
    assert.deepEqual(others, ['ACCESS_COARSE_LOCATION', 'INTERNET', 'VIBRATE']);
    assert.ok(named(true).includes('health.READ_EXERCISE'));
    assert.ok(named(false).includes('ACCESS_FINE_LOCATION'));
  });

  test('cloud backup is off, and the direct transfer to a new phone is on', async () => {
    const [{ $: application }] = (await readManifest()).application;
    assert.equal(application['android:allowBackup'], 'false');
    const rules = read(`${MAIN}/res/${application['android:dataExtractionRules'].slice(1)}.xml`);
    assert.match(
      rules,
      /<cloud-backup>\s*<exclude domain="root".*<device-transfer>\s*<include domain="root"/s,
    );
  });

  test('it lists the languages, launches on paper and has room to store', () => {
    for (const language of LANGUAGES) {
      assert.match(read(`${MAIN}/res/xml/locales_config.xml`), RegExp(`name="${language}"`));
      assert.match(read(`${MAIN}/res/values-b+${language}/strings.xml`), /name="app_name"/);
    }
    assert.match(read(`${MAIN}/res/values/colors.xml`), /"splashscreen_background">#F6F0E4</);
    assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=64$/m);
  });

  test('Health Connect’s privacy link reaches JavaScript as a URL', () => {
    const kotlin = read(`${MAIN}/java/${ID.replaceAll('.', '/')}/MainActivity.kt`);
    assert.match(kotlin, /rewritePrivacyIntent\(intent\)\s+super\.onCreate/);
    assert.match(kotlin, /override fun onNewIntent/);
    for (const action of ['ACTION_SHOW_PERMISSIONS_RATIONALE', 'VIEW_PERMISSION_USAGE'])
      for (const text of [kotlin, read(`${MAIN}/AndroidManifest.xml`)]) assert.ok(text.includes(action));
  });

  test('the app is told of a Maps key only when there is one', () => {
    const hasMapsKey = (env) => JSON.parse(npx('expo config --type public --json', env)).extra.hasMapsKey;
    assert.match(read(`${MAIN}/AndroidManifest.xml`), /geo\.API_KEY" android:value="maps-key"/);
    assert.equal(hasMapsKey(SETTINGS), true);
    assert.equal(hasMapsKey({ ...SETTINGS, GOOGLE_MAPS_API_KEY: '' }), false);
  });
});
