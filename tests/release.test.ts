import { execSync } from 'node:child_process';

const introspect = (variant = '') =>
  JSON.parse(
    execSync('npx expo config --type introspect --json', {
      env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    }),
  )._internal.modResults;

const blocked = ({
  manifest,
}: {
  manifest: { 'uses-permission': { $: Record<string, string> }[] };
}) =>
  manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']!.split('.').at(-1));

test('a release build cannot reach the network, the camera or the microphone, or be backed up', () => {
  const { android, ios } = introspect();
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(blocked(android.manifest)).toEqual(
    expect.arrayContaining(['INTERNET', 'CAMERA', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']),
  );
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '32',
  });
  expect(ios.infoPlist.NSPhotoLibraryUsageDescription).toMatch(/crest/);
  expect(ios.infoPlist.NSPhotoLibraryAddUsageDescription).toMatch(/Save Image/);
  expect(Object.keys(ios.infoPlist).join()).not.toMatch(/Camera|Microphone/);
});

test('a development build can reach Metro', () => {
  expect(blocked(introspect('development').android.manifest)).not.toContain('INTERNET');
});
