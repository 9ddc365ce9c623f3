import { execFileSync } from 'node:child_process';
import path from 'node:path';

let android;
let ios;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(__dirname, '../..'),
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

test("Android does not copy the app's data to a cloud backup", () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test("Android's storage cap is raised to 256 MB", () => {
  const caps = android.gradleProperties.filter(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  expect(caps.map(({ value }) => value)).toEqual(['256']);
});

test('iOS asks for no permission', () => {
  const keys = Object.keys(ios.infoPlist);
  expect(keys).toContain('CFBundleDisplayName');
  expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});
