import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { packages } from '../../package-lock.json';

const ROOT = path.join(__dirname, '../..');

let android;
let ios;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  ({ android, ios } = JSON.parse(output)._internal.modResults);
});

test('every Android permission is removed from the manifest', () => {
  const permissions = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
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
  const removed = android.manifest.manifest['uses-permission'].map(({ $ }) => $['android:name']);
  expect(asked).toContain('android.permission.VIBRATE');
  expect(removed).toEqual(expect.arrayContaining(asked));
});

test("Android does not copy the app's data to a cloud backup", () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test("Android's storage cap is raised to 256 MB", () => {
  const caps = android.gradleProperties.filter(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  expect(caps.map(({ value }) => value)).toEqual(['256']);
});

test('iOS has the scene life cycle, without which iOS 27 ends the app at launch', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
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
  const keys = Object.keys(ios.infoPlist);
  expect(keys).toContain('CFBundleDisplayName');
  expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});
