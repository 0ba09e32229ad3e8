import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Surf Clips',
  slug: 'surf-clips',
  scheme: 'surfclips',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-router', { asyncRoutes: { web: true, default: false } }]],
};

export default config;
