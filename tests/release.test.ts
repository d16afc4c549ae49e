import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const scratch = mkdtempSync(join(tmpdir(), 'prebuild-'));

const read = (path: string) => readFileSync(join(scratch, path), 'utf8');
const manifest = () => read('android/app/src/main/AndroidManifest.xml');
const ios = (file: string) => read(`ios/GaelicTeamSelector/${file}`);

function expo(variant: string, ...args: string[]) {
  return execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), ...args], {
    cwd: scratch,
    env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** The permissions that a manifest names, and whether it removes each. */
const permissionsIn = (xml: string) =>
  [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)].map(([tag, name]) => ({
    name,
    isRemoved: tag.includes('tools:node="remove"'),
  }));

/** Gradle merges these into the app's own manifest. */
function libraryManifests() {
  const { dependencies } = JSON.parse(read('package.json'));
  return [...Object.keys(dependencies), 'expo-modules-core']
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .map(read);
}

// Prebuild takes its template from the installed expo, so it needs no network and no native SDK.
beforeAll(() => {
  for (const path of ['app.config.ts', 'package.json', 'assets'])
    cpSync(path, join(scratch, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(scratch, 'node_modules'), 'junction');
  expo('', 'prebuild', '--no-install');
});

afterAll(() => rmSync(scratch, { recursive: true }));

test('an Android release is left with none of the permissions that it or its libraries name', () => {
  const named = [manifest(), ...libraryManifests()].flatMap(permissionsIn);
  const removed = named.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
  expect(removed).toContain('android.permission.INTERNET');
  expect(named.filter(({ name }) => !removed.includes(name))).toEqual([]);
});

test('Android keeps the teams out of its cloud backup, and has room for a restore', () => {
  expect(manifest()).toContain('android:allowBackup="false"');
  expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=32$/m);
});

test('dialogs are light on both platforms', () => {
  expect(read('android/app/src/main/res/values/strings.xml')).toMatch(
    /"expo_system_ui_user_interface_style"[^>]*>light</,
  );
  expect(ios('Info.plist')).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Light</);
});

test('an iPhone build has the scene manifest that Xcode 27 needs, and a delegate to match', () => {
  expect(ios('Info.plist')).toMatch(/UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
  expect(ios('AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
});

test('an iPhone build explains its two uses of photos, and asks for nothing else', () => {
  expect(
    ios('Info.plist')
      .match(/NS\w+UsageDescription/g)
      ?.sort(),
  ).toEqual(['NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test('a development build can reach Metro', () => {
  const { android } = JSON.parse(expo('development', 'config', '--json'));
  expect(android.blockedPermissions).toContain('android.permission.VIBRATE');
  expect(android.blockedPermissions).not.toContain('android.permission.INTERNET');
});
