import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {ROOT_DIRECTORY} from '@servitakt/dev/environment/settings';
import type {ExpoConfig} from 'expo/config';
import type {AndroidManifest, InfoPlist} from 'expo/config-plugins';

type IntrospectedConfig = ExpoConfig & {
  _internal: {
    modResults: {
      ios: {infoPlist: InfoPlist};
      android: {manifest: AndroidManifest};
    };
  };
};

const MOBILE_DIRECTORY = join(ROOT_DIRECTORY, 'mobile');

function introspectConfig(variables: Record<string, string>) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type=introspect', '--json'],
    {
      cwd: MOBILE_DIRECTORY,
      encoding: 'utf8',
      env: {
        NODE_ENV: 'production',
        PATH: process.env.PATH,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...variables,
      },
    },
  );
  return JSON.parse(output) as IntrospectedConfig;
}

function readMobileFile(path: string) {
  return readFileSync(join(MOBILE_DIRECTORY, path));
}

const config = introspectConfig({
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'project',
  FIREBASE_APP_ID: 'app',
  FIREBASE_AUTH_URL: '',
});
const {infoPlist} = config._internal.modResults.ios;
const {manifest} = config._internal.modResults.android.manifest;
const application = manifest.application![0]!;
const activity = application.activity![0]!;

function listUsageKeys(texts: object) {
  return Object.keys(texts)
    .filter(key => key.endsWith('UsageDescription'))
    .sort();
}

test('the app has its own name and identifiers', () => {
  expect(infoPlist.CFBundleDisplayName).toBe('Servitakt');
  expect(config.ios?.bundleIdentifier).toBe('de.servitakt.app');
  expect(config.android?.package).toBe('de.servitakt.app');
});

test('the version comes from package.json', () => {
  expect(JSON.parse(readMobileFile('package.json').toString())).toMatchObject({
    version: infoPlist.CFBundleShortVersionString,
  });
});

test('servitakt:// links open the app', () => {
  const iosSchemes = infoPlist.CFBundleURLTypes?.flatMap(
    type => type.CFBundleURLSchemes,
  );
  const androidSchemes = activity['intent-filter']
    ?.flatMap(filter => filter.data ?? [])
    .map(data => data.$['android:scheme']);

  expect(iosSchemes).toContain('servitakt');
  expect(androidSchemes).toContain('servitakt');
});

test('the orientation is portrait', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationPortraitUpsideDown',
  ]);
  expect(activity.$['android:screenOrientation']).toBe('portrait');
});

test('light and dark follow the device', () => {
  expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
});

test('the app offers German and English', () => {
  expect(infoPlist.CFBundleLocalizations).toEqual(['de', 'en']);
  expect(application.$).toHaveProperty('android:localeConfig');
});

test('the Android manifest requests only the permissions in use', () => {
  const permissions = manifest['uses-permission']
    ?.filter(({$}) => $['tools:node'] !== 'remove')
    .map(({$}) => $['android:name']);

  expect(permissions?.sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS asks only for the permissions in use', () => {
  expect(listUsageKeys(infoPlist)).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each(['de', 'en'])(
  'the locale file %s has a text for each iOS permission',
  language => {
    const path = config.locales?.[language] as string;
    const {ios} = JSON.parse(readMobileFile(path).toString()) as {ios: object};

    expect(listUsageKeys(ios)).toEqual(listUsageKeys(infoPlist));
  },
);

test('Android backup is off', () => {
  expect(application.$['android:allowBackup']).toBe('false');
});

test('each icon is a PNG of 1024 × 1024 pixels', () => {
  const {foregroundImage, backgroundImage, monochromeImage} =
    config.android!.adaptiveIcon!;
  const paths = [
    config.icon,
    foregroundImage,
    backgroundImage,
    monochromeImage,
  ];

  // The PNG header holds the width at byte 16 and the height at byte 20.
  const sizes = paths
    .map(path => readMobileFile(path!))
    .map(png => [png.readUInt32BE(16), png.readUInt32BE(20)]);

  expect(sizes).toEqual(paths.map(() => [1024, 1024]));
});

test('absent and empty Firebase variables are left out', () => {
  expect(config.extra?.firebase).toEqual({
    apiKey: 'key',
    projectId: 'project',
    appId: 'app',
  });
});

test('self-chosen Firebase addresses reach the app', () => {
  const {extra} = introspectConfig({
    FIREBASE_AUTH_URL: 'http://127.0.0.1:18003',
    FIREBASE_FIRESTORE_HOST: '127.0.0.1:18004',
    FIREBASE_FUNCTIONS_URL: 'http://127.0.0.1:18005',
  });

  expect(extra?.firebase).toEqual({
    authUrl: 'http://127.0.0.1:18003',
    firestoreHost: '127.0.0.1:18004',
    functionsUrl: 'http://127.0.0.1:18005',
  });
});
