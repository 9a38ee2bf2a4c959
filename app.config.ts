import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.basalt.seismic';

const ICON_BACKGROUND = '#2563EB';
const LIGHT_BACKGROUND = '#FAF8F5';
const DARK_BACKGROUND = '#10151F';

/** Returns the text of iOS's location prompt in each of the app's languages, by iOS locale. */
function readLocationPrompts(projectRoot: string): Record<string, string> {
  const directory = path.join(projectRoot, 'src/i18n/locales');
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  return Object.fromEntries(
    fileNames.map((fileName) => {
      const language = path.basename(fileName, '.json');
      const messages = JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
      return [language === 'zh' ? 'zh-Hans' : language, messages.locate.permissionPrompt];
    }),
  );
}

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const locationPrompts = readLocationPrompts(projectRoot);
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

  return {
    name: 'Basalt',
    slug: 'basalt',
    version: '1.0.0',
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    locales: Object.fromEntries(
      Object.entries(locationPrompts).map(([locale, prompt]) => [
        locale,
        { ios: { NSLocationWhenInUseUsageDescription: prompt } },
      ]),
    ),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: '1',
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: 1,
      // Auto Backup would upload the saved buildings to the user's Google account.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/monochrome-icon.png',
        backgroundColor: ICON_BACKGROUND,
      },
      // The native template and the libraries request these; the app uses none of them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-location',
        {
          locationWhenInUsePermission: locationPrompts.en,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash-icon.png',
          imageWidth: 160,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { image: './assets/images/splash-icon.png', backgroundColor: DARK_BACKGROUND },
        },
      ],
      // No `supportsRTL` or `forcesRTL`: they would override the language chosen in Settings.
      'expo-localization',
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
      ['./plugins/withAsyncStorageSize.ts', { sizeMegabytes: 128 }],
    ],
    extra: {
      // Android crashes when a Google map is mounted without a key.
      hasGoogleMapsKey: {
        android: Boolean(androidGoogleMapsApiKey),
        ios: Boolean(iosGoogleMapsApiKey),
      },
    },
  };
}
