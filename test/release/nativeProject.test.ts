import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import packageJson from '../../package.json';
import { PROJECT_DIRECTORY } from '../../scripts/data/paths';
import { LANGUAGES } from '../../src/i18n/languages';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';
import { type NativeProject, prebuildProject } from './prebuild';

const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const INFO_PLIST = 'ios/Basalt/Info.plist';

function readLocationPrompt(language: string): string {
  const file = path.join(PROJECT_DIRECTORY, `src/i18n/locales/${language}.json`);
  return JSON.parse(readFileSync(file, 'utf8')).locate.permissionPrompt;
}

function readLibraryManifests(): string[] {
  return Object.keys(packageJson.dependencies)
    .map((name) =>
      path.join(PROJECT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((file) => existsSync(file))
    .map((file) => readFileSync(file, 'utf8'));
}

/** Applies Gradle's manifest merge: every requested permission, less the removed ones. */
function getMergedPermissions(manifests: string[]): string[] {
  const elements = manifests.flatMap((manifest) => manifest.match(/<uses-permission[^>]*>/g) ?? []);
  const getName = (element: string): string => element.match(/android:name="([^"]+)"/)![1]!;
  const removedNames = elements.filter((element) => element.includes('"remove"')).map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

describe('without Maps keys', () => {
  let project: NativeProject;
  beforeAll(() => {
    project = prebuildProject({ android: '', ios: '' });
  });
  afterAll(() => project?.remove());

  test('both platforms use the same application id', () => {
    expect(project.readFile('android/app/build.gradle')).toContain(
      "applicationId 'app.basalt.seismic'",
    );
    expect(project.readFile('ios/Basalt.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.basalt\.seismic"?;/,
    );
  });

  test('foreground location is the only sensitive Android permission', () => {
    expect(
      getMergedPermissions([project.readFile(ANDROID_MANIFEST), ...readLibraryManifests()]),
    ).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('foreground location is the only iOS permission', () => {
    expect(project.readFile(INFO_PLIST).match(/\w+UsageDescription|UIBackgroundModes/g)).toEqual([
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  test('the default iOS location prompt is the English one', () => {
    expect(project.readFile(INFO_PLIST)).toContain(`<string>${readLocationPrompt('en')}</string>`);
  });

  test.each(LANGUAGES)('the iOS location prompt is localised for %s', (language) => {
    const locale = language === 'zh' ? 'zh-Hans' : language;
    const prompt = readLocationPrompt(language);

    expect(project.readFile(`ios/Basalt/Supporting/${locale}.lproj/InfoPlist.strings`)).toBe(
      `NSLocationWhenInUseUsageDescription = "${prompt}";`,
    );
    // Expo does not escape the text, so these characters would break the strings file.
    expect(prompt).not.toMatch(/["\\]/);
  });

  test('Android Auto Backup is off', () => {
    expect(project.readFile(ANDROID_MANIFEST)).toContain('android:allowBackup="false"');
  });

  test("iOS keeps AsyncStorage's default exclusion from iCloud backups", () => {
    expect(project.readFile(INFO_PLIST)).not.toContain('RCTAsyncStorageExcludeFromBackup');
  });

  test('the Android database holds 128 MB', () => {
    expect(project.readFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=128$/m,
    );
  });

  test('the layout direction is left to the app', () => {
    expect(project.readFile(ANDROID_MANIFEST)).toContain('android:supportsRtl="true"');
    expect(project.readFile(`${ANDROID_RESOURCES}/values/strings.xml`)).not.toContain(
      'ExpoLocalization',
    );
    expect(project.readFile(INFO_PLIST)).not.toContain('ExpoLocalization');
  });

  test('Android has adaptive and monochrome icons', () => {
    expect(project.listDirectory(`${ANDROID_RESOURCES}/mipmap-xxxhdpi`)).toEqual(
      expect.arrayContaining(['ic_launcher_foreground.webp', 'ic_launcher_monochrome.webp']),
    );
    expect(project.readFile(`${ANDROID_RESOURCES}/values/colors.xml`)).toContain(
      '"iconBackground">#2563EB',
    );
  });

  test('iOS has an icon and a splash image', () => {
    expect(project.listDirectory('ios/Basalt/Images.xcassets/AppIcon.appiconset')).toContain(
      'App-Icon-1024x1024@1x.png',
    );
    expect(project.listDirectory('ios/Basalt/Images.xcassets/SplashScreenLogo.imageset')).toContain(
      'image@3x.png',
    );
  });

  test.each([
    ['values', LIGHT_COLORS.background],
    ['values-night', DARK_COLORS.background],
  ])("the splash screen in %s has the app's background", (directory, color) => {
    expect(project.readFile(`${ANDROID_RESOURCES}/${directory}/colors.xml`)).toContain(
      `"splashscreen_background">${color}`,
    );
  });

  test('the app is told that neither platform has a key', () => {
    expect(project.publicConfig.extra).toEqual({
      hasGoogleMapsKey: { android: false, ios: false },
    });
    expect(project.readFile(ANDROID_MANIFEST)).not.toContain('com.google.android.geo.API_KEY');
  });
});

describe('with Maps keys', () => {
  let project: NativeProject;
  beforeAll(() => {
    project = prebuildProject({ android: 'android-test-key', ios: 'ios-test-key' });
  });
  afterAll(() => project?.remove());

  test('Android receives its key', () => {
    expect(project.readFile(ANDROID_MANIFEST)).toContain(
      'android:name="com.google.android.geo.API_KEY" android:value="android-test-key"',
    );
  });

  test('iOS receives its key and the Google Maps pod', () => {
    expect(project.readFile('ios/Basalt/AppDelegate.swift')).toContain(
      'provideAPIKey("ios-test-key")',
    );
    expect(project.readFile('ios/Podfile')).toContain("pod 'react-native-maps/Google'");
  });

  test('the app is told that both platforms have a key', () => {
    expect(project.publicConfig.extra).toEqual({ hasGoogleMapsKey: { android: true, ios: true } });
  });
});
