import type {ExpoConfig} from 'expo/config';
import englishTexts from './assets/locales/en.json';
import {version} from './package.json';

const APPLICATION_ID = 'de.servitakt.app';
const NAVY = '#0B1220';

/** Treats an empty variable, as in a copied `.env.example`, as absent. */
function getVariable(name: string): string | undefined {
  const value = process.env[name];
  return value === '' ? undefined : value;
}

const config: ExpoConfig = {
  name: 'Servitakt',
  slug: 'servitakt',
  scheme: 'servitakt',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  // The texts that the operating system shows: the app's name and each permission's reason.
  locales: {
    de: './assets/locales/de.json',
    en: './assets/locales/en.json',
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {CFBundleAllowMixedLocalizations: true},
  },
  android: {
    package: APPLICATION_ID,
    // The cache and the write queue hold customer data, which must not reach a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: NAVY,
    },
    // Expo's Android template declares these, and the app uses neither. The camera
    // needs WRITE_EXTERNAL_STORAGE below Android 10, so that one stays.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-font',
    [
      'expo-image-picker',
      {
        cameraPermission: englishTexts.ios.NSCameraUsageDescription,
        photosPermission: englishTexts.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', {supportedLocales: ['de', 'en']}],
    [
      'expo-notifications',
      {icon: './assets/adaptive-icon-monochrome.png', color: NAVY},
    ],
    ['expo-secure-store', {faceIDPermission: false}],
    [
      'expo-splash-screen',
      {image: './assets/splash.png', imageWidth: 128, backgroundColor: NAVY},
    ],
  ],
  extra: {
    firebase: {
      apiKey: getVariable('FIREBASE_API_KEY'),
      projectId: getVariable('FIREBASE_PROJECT_ID'),
      appId: getVariable('FIREBASE_APP_ID'),
      authUrl: getVariable('FIREBASE_AUTH_URL'),
      firestoreHost: getVariable('FIREBASE_FIRESTORE_HOST'),
      functionsUrl: getVariable('FIREBASE_FUNCTIONS_URL'),
    },
  },
};

export default config;
