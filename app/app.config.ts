import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

// docs/phones.md explains these variables.
const env = process.env as Record<string, string | undefined>;
const isExport = (process.argv as string[]).includes('export');
const appId = env.SURF_APP_ID ?? 'com.example.surfclips';
const server = new URL(env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000');
const isSecure = server.protocol === 'https:';
if (env.EAS_BUILD_PROFILE === 'production' && !(isSecure && env.SURF_APP_ID))
  throw new Error('A store build needs SURF_APP_ID and an https EXPO_PUBLIC_SERVER_URL');
const googleScheme = env.GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');

const purposes = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Your location shows nearby spots, checks you in, confirms beach clean-ups, and places the clips you record.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Surf Clips ends your session when you leave the spot, even with the app closed.',
    NSCameraUsageDescription: 'The camera records rides and photographs the litter you picked up.',
    NSMicrophoneUsageDescription: 'The microphone records the sound of the clips you film.',
    NSPhotoLibraryUsageDescription:
      'Surf Clips reads the videos you choose to publish, with their time and place.',
    NSPhotoLibraryAddUsageDescription: 'Clips you buy and frames you make are saved to your photos.',
    NSHealthShareUsageDescription:
      'Surf Clips reads your surfing workouts and their routes to find your waves.',
    // App Store Connect asks for this of any app whose libraries could write.
    NSHealthUpdateUsageDescription: 'Surf Clips does not write to Health.',
  },
  ja: {
    NSLocationWhenInUseUsageDescription:
      '近くのポイントの表示、チェックイン、ビーチクリーンの確認、撮影場所の判定に位置情報を使います。',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'アプリを閉じていても、ポイントを離れたときにセッションを自動で終了します。',
    NSCameraUsageDescription: 'ライディングの撮影と、拾ったごみの撮影にカメラを使います。',
    NSMicrophoneUsageDescription: '撮影するクリップの音声の録音にマイクを使います。',
    NSPhotoLibraryUsageDescription: '公開する動画と、その撮影日時・場所を読み込みます。',
    NSPhotoLibraryAddUsageDescription: '購入したクリップや作成した画像を写真に保存します。',
    NSHealthShareUsageDescription:
      '乗った波を見つけるために、サーフィンのワークアウトとその経路を読み取ります。',
    NSHealthUpdateUsageDescription: 'ヘルスケアへの書き込みは行いません。',
  },
};

/** iOS looks this one up by expo-location's own key. */
const fullAccuracy = {
  en: 'Checking in needs your precise location, to tell which spot you are at.',
  ja: 'どのポイントにいるかを判定してチェックインするために、正確な位置情報を使います。',
};

const iosStrings = (locale: 'en' | 'ja') => ({
  ios: { ...purposes[locale], ExpoLocationFullAccuracy: fullAccuracy[locale] },
});

/** A geofence wakes the app with no background mode, and App Review refuses modes that go unused. */
const withoutBackgroundModes: ConfigPlugin = (config) =>
  withInfoPlist(config, (plist) => {
    delete plist.modResults.UIBackgroundModes;
    return plist;
  });

/** Android refuses plain http in a release build unless the manifest allows it. */
const withServerScheme: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:usesCleartextTraffic'] = isSecure ? 'false' : 'true';
    return manifest;
  });

/** Android 14 refuses a foreground service with no type, and the library's manifest gives it none. */
const withUploadService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    const name = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== name),
      { $: { 'android:name': name, 'android:foregroundServiceType': 'dataSync' } },
    ];
    return manifest;
  });

const config: ExpoConfig = {
  name: 'Surf Clips',
  slug: 'surf-clips',
  scheme: 'surfclips',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { en: iosStrings('en'), ja: iosStrings('ja') },
  extra: env.EAS_PROJECT_ID ? { eas: { projectId: env.EAS_PROJECT_ID } } : {},
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: isSecure ? [`applinks:${server.host}`] : [],
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...purposes.en,
      // A development build loads its code from the local network.
      NSAppTransportSecurity: isSecure
        ? { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true }
        : { NSAllowsArbitraryLoads: true },
    },
  },
  android: {
    package: appId,
    googleServicesFile: env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#F3DFC1' },
    intentFilters: isSecure
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: ['/o/', '/@'].map((pathPrefix) => ({ scheme: 'https', host: server.hostname, pathPrefix })),
          },
        ]
      : [],
    permissions: ['ACCESS_MEDIA_LOCATION', 'FOREGROUND_SERVICE_DATA_SYNC', 'health.READ_EXERCISE'].map(
      (name) => `android.permission.${name}`,
    ),
    // Libraries and the template ask for these. The system's picker and camera need none of them.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './public/icon-192.png' },
  // Otherwise whatever two lazy screens share, such as Reanimated, joins the script that every visit loads.
  experiments: { chunking: { mode: 'granular' } },
  plugins: [
    // Screens are small, and React holds a screen that loads separately behind its fallback for 300 ms.
    ['expo-router', { asyncRoutes: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#F6F1E7',
        dark: { backgroundColor: '#07171F' },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    [
      'expo-location',
      {
        locationFullAccuracyPermission: fullAccuracy.en,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-media-library', { granularPermissions: [] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#0D4F63' }],
    // It changes only the native projects, and prints its settings whenever it is loaded.
    ...(isExport ? [] : ['expo-iap']),
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription: purposes.en.NSHealthShareUsageDescription,
        NSHealthUpdateUsageDescription: purposes.en.NSHealthUpdateUsageDescription,
      },
    ],
    'react-native-health-connect',
    // Health Connect needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    '@rnmapbox/maps',
    ...(googleScheme
      ? [['@react-native-google-signin/google-signin', { iosUrlScheme: googleScheme }] as [string, object]]
      : []),
  ],
};

export default withoutBackgroundModes(withUploadService(withServerScheme(config)));
