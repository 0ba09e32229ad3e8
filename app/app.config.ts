import type { ExpoConfig } from 'expo/config';

// docs/phones.md explains these variables.
const env = process.env as Record<string, string | undefined>;
const appId = env.SURF_APP_ID ?? 'com.example.surfclips';
const server = new URL(env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000');
const isSecure = server.protocol === 'https:';
const googleScheme = env.GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');

const purposes = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Your location shows nearby spots, checks you in, and places the clips you record.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Surf Clips ends your session when you leave the spot, even with the app closed.',
    NSCameraUsageDescription: 'The camera records rides and photographs the litter you picked up.',
    NSMicrophoneUsageDescription: 'The microphone records the sound of the clips you film.',
    NSPhotoLibraryUsageDescription:
      'Surf Clips reads the videos you choose to publish, with their time and place.',
    NSPhotoLibraryAddUsageDescription: 'Clips you buy and frames you make are saved to your photos.',
  },
  ja: {
    NSLocationWhenInUseUsageDescription:
      '近くのポイントの表示、チェックイン、撮影場所の判定に位置情報を使います。',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'アプリを閉じていても、ポイントを離れたときにセッションを自動で終了します。',
    NSCameraUsageDescription: 'ライディングの撮影と、拾ったごみの撮影にカメラを使います。',
    NSMicrophoneUsageDescription: '撮影するクリップの音声の録音にマイクを使います。',
    NSPhotoLibraryUsageDescription: '公開する動画と、その撮影日時・場所を読み込みます。',
    NSPhotoLibraryAddUsageDescription: '購入したクリップや作成した画像を写真に保存します。',
  },
};

const config: ExpoConfig = {
  name: 'Surf Clips',
  slug: 'surf-clips',
  scheme: 'surfclips',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { en: { ios: purposes.en }, ja: { ios: purposes.ja } },
  extra: env.EAS_PROJECT_ID ? { eas: { projectId: env.EAS_PROJECT_ID } } : {},
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: isSecure ? [`applinks:${server.host}`] : [],
    config: { usesNonExemptEncryption: false },
    infoPlist: purposes.en,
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
            data: [{ scheme: 'https', host: server.host, pathPrefix: '/o/' }],
          },
        ]
      : [],
    // Libraries and the template ask for these. The system's picker and camera need none of them.
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_MEDIA_VISUAL_USER_SELECTED', 'RECORD_AUDIO'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single', favicon: './public/icon-192.png' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false } }],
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
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-media-library', { isAccessMediaLocationEnabled: true, granularPermissions: [] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { color: '#0D4F63' }],
    'expo-iap',
    '@rnmapbox/maps',
    ...(googleScheme
      ? [['@react-native-google-signin/google-signin', { iosUrlScheme: googleScheme }] as [string, object]]
      : []),
  ],
};

export default config;
