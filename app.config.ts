import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';
import { version } from './package.json';

const APP_ID = 'ie.gaelicteamselector.app';
const GREEN = '#0B5D3B';

/** A development build needs the network to reach Metro, and draws its menu over other apps. */
const DEVELOPMENT_ONLY =
  process.env.APP_VARIANT === 'development' ? [] : ['INTERNET', 'SYSTEM_ALERT_WINDOW'];

/** The template and the libraries ask for these. The system's pickers and share sheet need none. */
const UNUSED = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Gaelic Team Selector',
  slug: 'gaelic-team-selector',
  version,
  orientation: 'portrait',
  icon: './assets/icon.png',
  // On Android it takes expo-system-ui to apply this. Without it the dialogs go dark.
  userInterfaceStyle: 'light',
  experiments: { reactCompiler: true },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '2',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSPhotoLibraryAddUsageDescription:
        'Saves a team image to your photos when you choose Save Image.',
    },
  },
  android: {
    package: APP_ID,
    versionCode: 2,
    // Left on, Android would upload the squad to Google.
    allowBackup: false,
    blockedPermissions: [...DEVELOPMENT_ONLY, ...UNUSED].map(
      (name) => `android.permission.${name}`,
    ),
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: GREEN },
  },
  web: { favicon: './assets/icon.png', lang: 'en-IE', themeColor: GREEN },
  plugins: [
    // Built with Xcode 27, an app with no scene manifest stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: GREEN }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Lets you choose your club crest from your photos.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
};

/** A restore briefly holds two full teams twice over, which is more than the default 6 MB. */
export default withGradleProperties(config, (project) => {
  project.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    project.modResults,
    'AsyncStorage_db_size_in_MB',
    '32',
  );
  return project;
});
