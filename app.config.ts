import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const NAME = { en: 'Secure Notes', ar: 'ملاحظات آمنة' };
const FACE_ID = {
  en: 'Face ID unlocks your notes.',
  ar: 'تُستخدم بصمة الوجه لفتح قفل ملاحظاتك.',
};
const APP_ID = 'app.securenotes.organizer';
const BLUE = '#0B63CE';

/** Asked for by Expo's template or by a library, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

const iosClientId = process.env.GOOGLE_IOS_CLIENT_ID || undefined;
const webClientId = process.env.GOOGLE_WEB_CLIENT_ID || undefined;

/** Google's sign-in returns to an iOS app through its client id, written backwards. */
const redirectSchemes = iosClientId ? [iosClientId.split('.').reverse().join('.')] : [];

const localeOf = (language: keyof typeof NAME) => ({
  ios: { CFBundleDisplayName: NAME[language], NSFaceIDUsageDescription: FACE_ID[language] },
  android: { app_name: NAME[language] },
});

const config: ExpoConfig = {
  name: NAME.en,
  slug: 'secure-notes',
  version,
  scheme: 'securenotes',
  icon: './assets/icon.png',
  primaryColor: BLUE,
  userInterfaceStyle: 'automatic',
  locales: { en: localeOf('en'), ar: localeOf('ar') },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    scheme: redirectSchemes,
  },
  android: {
    package: APP_ID,
    // The storage key cannot leave the phone's keystore, so a restored database would never open.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BLUE,
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    './plugins/without-push',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BLUE }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID.en }],
    // Its rules also keep the database out of phone-to-phone transfers, which ignore allowBackup.
    ['expo-secure-store', { faceIDPermission: FACE_ID.en }],
    ['expo-localization', { supportedLocales: ['en', 'ar'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: BLUE,
        dark: { image: './assets/splash-icon.png', backgroundColor: '#06264F' },
      },
    ],
    ['expo-sqlite', { enableFTS: false }],
  ],
  extra: { google: { iosClientId, webClientId } },
};

export default config;
