const { globSync, readFileSync } = require('node:fs');
const path = require('node:path');

const tests = globSync('src/**/*.test.{ts,tsx}', { cwd: __dirname }).map((file) =>
  path.join(__dirname, file),
);
const namesPlatform = (file) => /Platform\.OS|android/i.test(readFileSync(file, 'utf8'));

const SCRIPTS = '\\.[jt]sx?$';

/** The preset's Babel options, and one more plugin. */
function babel(platform) {
  const [transformer, options] = require(`jest-expo/${platform}/jest-preset`).transform[SCRIPTS];
  return [transformer, { ...options, plugins: [path.join(__dirname, 'test/dynamic-imports.js')] }];
}

/** Every test runs as the iOS app. Those that name a platform run as the Android app too, and in CI all do. */
const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: platform === 'ios' || process.env.CI ? tests : tests.filter(namesPlatform),
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['<rootDir>/test/setup.js', '<rootDir>/test/phone.js'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$': path.join(
      __dirname,
      '../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    ),
  },
  transform: { [SCRIPTS]: babel(platform), '\\.mjs$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native.*|expo.*|@expo.*|@orpc|@shopify|@noble|@rnmapbox|rou3|standard-navigation|uuid)/)',
  ],
});

// The mounted app leaves timers running, which would keep a single Jest process alive after its last test.
module.exports = { forceExit: true, projects: ['ios', 'android'].map(project), testTimeout: 180_000 };
