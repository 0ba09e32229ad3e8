import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { APP_SCHEME } from '@surf/core/common';
import { Platform } from 'react-native';
import { dependencies, expo } from '../../package.json';

const appDir = path.join(__dirname, '../..');
const read = (file) => readFileSync(path.resolve(appDir, file), 'utf8');
const code = globSync('src/**/*.{ts,tsx}', { cwd: appDir })
  .filter((file) => !/\.(web|test)\./.test(file))
  .map(read)
  .join('\n');

/** What a call in the app's code needs. Android's picker, camera and push services bring their own access. */
const NEEDS = {
  'Location.watchPositionAsync(': {
    ios: ['NSLocationWhenInUseUsageDescription'],
    android: ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'],
  },
  'NextLocation.requestForegroundPermissions(': { ios: ['NSLocationTemporaryUsageDescriptionDictionary'] },
  'Location.startGeofencingAsync(': {
    ios: ['NSLocationAlwaysAndWhenInUseUsageDescription'],
    android: ['ACCESS_BACKGROUND_LOCATION', 'RECEIVE_BOOT_COMPLETED'],
  },
  'launchCameraAsync(': { ios: ['NSCameraUsageDescription'], android: ['CAMERA'] },
  'videoMaxDuration:': { ios: ['NSMicrophoneUsageDescription'] },
  'launchImageLibraryAsync(': { ios: ['NSPhotoLibraryUsageDescription'] },
  'Asset.create(': { ios: ['NSPhotoLibraryAddUsageDescription'], android: ['WRITE_EXTERNAL_STORAGE'] },
  'queryWorkoutSamples(': { ios: ['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription'] },
  "readRecords('ExerciseSession'": { android: ['health.READ_EXERCISE'] },
  'getExpoPushTokenAsync(': { android: ['POST_NOTIFICATIONS', 'WAKE_LOCK'] },
  'iap.requestPurchase(': { android: ['com.android.vending.BILLING'] },
  'NetInfo.addEventListener(': { android: ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE'] },
  "foregroundServiceType: ['dataSync']": { android: ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_DATA_SYNC'] },
  "request('android.permission.ACCESS_MEDIA_LOCATION')": { android: ['ACCESS_MEDIA_LOCATION'] },
  'fetch(': { android: ['INTERNET'] },
};
const needed = Object.entries(NEEDS)
  .flatMap(([call, needs]) => (code.includes(call) ? (needs[Platform.OS] ?? []) : []))
  .sort();

let config;
let native;
beforeAll(() => {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_SERVER_URL: 'https://surf.example',
    SURF_APP_ID: 'example.surf.clips',
  };
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  config = JSON.parse(execFileSync(process.execPath, command, { cwd: appDir, env, stdio: 'pipe' }));
  native = config._internal.modResults[Platform.OS];
});

if (Platform.OS === 'ios') {
  test('each permission that the code uses has a purpose, and no other has', () => {
    const declared = Object.keys(native.infoPlist).filter((key) => key.includes('UsageDescription'));
    expect(declared.sort()).toEqual(needed);
    expect(native.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('every purpose is written in English and in Japanese', () => {
    const purposes = Object.fromEntries(
      needed.flatMap((key) => {
        const text = native.infoPlist[key];
        return typeof text === 'string' ? [[key, text]] : Object.entries(text);
      }),
    );
    expect(config.locales.en.ios).toEqual(purposes);
    expect(config.locales.ja.ios).toEqual(
      Object.fromEntries(Object.keys(purposes).map((key) => [key, expect.stringMatching(/[ぁ-ん]/)])),
    );
  });

  test("the app needs https on the internet, and opens its own links and the server's", () => {
    expect(native.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
    expect(native.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(APP_SCHEME);
    expect(native.entitlements).toEqual({
      'aps-environment': expect.any(String),
      'com.apple.developer.healthkit': true,
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.associated-domains': ['applinks:surf.example'],
    });
  });
} else {
  test('each permission that the code uses is declared, and no other', () => {
    // Gradle merges the libraries' manifests into the app's.
    const ofLibraries = globSync(
      Object.keys(dependencies)
        .filter((name) => !expo.autolinking.android.exclude.includes(name))
        .map((name) => `../node_modules/${name}/android/src/main/AndroidManifest*.xml`),
      { cwd: appDir },
    ).flatMap((file) =>
      [...read(file).matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(([, name]) => name),
    );
    const own = native.manifest.manifest['uses-permission'].map(({ $ }) => $);
    const merged = new Set([...ofLibraries, ...own.map((each) => each['android:name'])]);
    for (const each of own) if (each['tools:node'] === 'remove') merged.delete(each['android:name']);
    expect([...merged].map((name) => name.replace('android.permission.', '')).sort()).toEqual(needed);
  });

  test('the service that uploads has its type', () => {
    expect(native.manifest.manifest.application[0].service.map(({ $ }) => $)).toContainEqual({
      'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
      'android:foregroundServiceType': 'dataSync',
    });
  });

  test("the app needs https on the internet, and opens its own links and the server's", () => {
    const [application] = native.manifest.manifest.application;
    expect(application.$['android:usesCleartextTraffic']).toBe('false');
    const links = application.activity[0]['intent-filter']
      .filter(({ data }) => data)
      .map(({ $, data }) => [$?.['android:autoVerify'], data[0].$]);
    expect(links).toEqual(
      expect.arrayContaining([
        [undefined, { 'android:scheme': APP_SCHEME }],
        ['true', { 'android:scheme': 'https', 'android:host': 'surf.example', 'android:pathPrefix': '/o/' }],
      ]),
    );
  });
}
