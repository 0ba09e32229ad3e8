const path = require('node:path');

/** Every test runs twice: as the iOS app and as the Android app. */
const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/setup.js'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$': path.join(
      __dirname,
      '../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    ),
  },
  transform: { '\\.mjs$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native.*|expo.*|@expo.*|@orpc|@shopify|@noble|@rnmapbox|rou3|standard-navigation|uuid)/)',
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
