import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { expo } from '../../app.json';
import { packages } from '../../package-lock.json';

// Generates both native projects as a builder would, in a scratch folder. It needs neither SDK.

const ROOT = path.join(__dirname, '../..');

let folder;
let manifest;
let infoPlist;

const generated = (file) => readFileSync(path.join(folder, file), 'utf8');

beforeAll(async () => {
  folder = mkdtempSync(path.join(tmpdir(), 'goalie-stats-'));
  for (const name of ['app.json', 'package.json', 'plugins', 'assets']) {
    cpSync(path.join(ROOT, name), path.join(folder, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'));
  const template = path.join(ROOT, 'node_modules/expo/template.tgz');
  execFileSync('npx', ['expo', 'prebuild', '--no-install', '--template', template], {
    cwd: folder,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  const manifestFile = path.join(folder, 'android/app/src/main/AndroidManifest.xml');
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestFile));
  infoPlist = generated('ios/GoalieStats/Info.plist').replace(/>\s+</g, '><');
});

afterAll(() => rmSync(folder, { recursive: true }));

test('both platforms carry their build number', () => {
  expect(infoPlist).toContain(`<key>CFBundleVersion</key><string>${expo.ios.buildNumber}</string>`);
  expect(generated('android/app/build.gradle')).toContain(
    `versionCode ${expo.android.versionCode}\n`,
  );
});

test('iOS declares that it uses no encryption of its own', () =>
  expect(infoPlist).toContain('<key>ITSAppUsesNonExemptEncryption</key><false/>'));

test("an Android release is signed with the builder's key, after the template's debug key", () => {
  const gradle = generated('android/app/build.gradle');
  const assignments = gradle.match(/signingConfig =? ?signingConfigs\.\w+/g);
  expect(assignments.at(-1)).toBe('signingConfig = signingConfigs.release');
  expect(gradle).toContain("storeFile file(findProperty('GOALIE_STATS_KEYSTORE'))");
});

test('every Android permission is removed from the manifest', () => {
  const permissions = manifest['uses-permission'].map(({ $ }) => $);
  expect(permissions.map((each) => each['android:name'])).toContain('android.permission.INTERNET');
  expect(permissions.filter((each) => each['tools:node'] !== 'remove')).toEqual([]);
});

test('no library merges a permission back into the manifest', () => {
  const asked = Object.keys(packages)
    .map((folder) => path.join(ROOT, folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?name="(.+?)"/g),
    ])
    .map(([, name]) => name);
  const removed = manifest['uses-permission'].map(({ $ }) => $['android:name']);
  expect(asked).toContain('android.permission.VIBRATE');
  expect(removed).toEqual(expect.arrayContaining(asked));
});

test("as the privacy statement says, only Android's direct transfer to a new phone copies the data", () => {
  const application = manifest.application[0].$;
  expect(application['android:allowBackup']).toBe('false');
  expect(application['android:dataExtractionRules']).toBeUndefined();
  // AsyncStorage keeps its files out of iCloud unless this key tells it otherwise.
  expect(infoPlist).not.toContain('RCTAsyncStorageExcludeFromBackup');
});

test("the status bar's icons are light from launch, since iOS 27 ignores the call that sets them", () => {
  expect(infoPlist).toContain(
    '<key>UIStatusBarStyle</key><string>UIStatusBarStyleLightContent</string>',
  );
  expect(infoPlist).toContain('<key>UIViewControllerBasedStatusBarAppearance</key><false/>');
  expect(generated('android/app/src/main/res/values/styles.xml')).toContain(
    '<item name="android:windowLightStatusBar">false</item>',
  );
});

test("Android's storage cap is raised to 256 MB", () => {
  expect(generated('android/gradle.properties').match(/^AsyncStorage_db_size.*/gm)).toEqual([
    'AsyncStorage_db_size_in_MB=256',
  ]);
});

test('iOS has the scene life cycle, without which iOS 27 ends the app at launch', () => {
  expect(infoPlist).toContain(
    '<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>',
  );
  expect(generated('ios/GoalieStats/AppDelegate.swift')).toContain(
    'ExpoReactNativeFactoryProvider',
  );
});

test("Android's storage library does not delete a database that fails to open", () => {
  const source = readFileSync(
    path.join(
      ROOT,
      'node_modules/@react-native-async-storage/async-storage/android/src/main/java',
      'com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java',
    ),
    'utf8',
  );
  const [opening] = source.match(/boolean ensureDatabase\(\)[^]*?\n {2}\}/);
  expect(opening).toContain('getWritableDatabase()');
  expect(opening).not.toContain('deleteDatabase()');
});

test('iOS asks for no permission', () => {
  expect(infoPlist).toContain('<key>CFBundleDisplayName</key>');
  expect(infoPlist).not.toContain('UsageDescription');
});
