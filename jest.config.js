// Published as source, or in need of Expo's Babel plugins.
const forBabel = [
  'react-native/',
  'react-native-(drawer-layout|reanimated|worklets)',
  'react-native-[\\w-]+/jest',
  '@react-native',
  '@?expo',
].join('|');

// Published as ES modules, which Jest cannot load as they are.
const forSwc = [
  '@react-navigation',
  'standard-navigation',
  'react-native-chart-kit',
  '@noble',
  '@exodus',
  'color',
  'entities',
  'p-queue',
  'p-timeout',
].join('|');

// Many times quicker than Babel, which keeps the folders that have worklets.
const swc = ['@swc/jest', { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } }];

// These check the same things on both platforms, so iOS runs them only with REPEATS.
const repeats = 'test/screens/(background|brokenScreen|dashboard|pullToRefresh|webViews)';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx', `**/*.test.${platform}.tsx`],
  testPathIgnorePatterns: platform === 'ios' && !process.env.REPEATS ? [repeats] : [],
  transform: {
    [`/node_modules/(${forSwc}).*\\.js$`]: swc,
    '^(?!.*/(node_modules|src/components|src/navigation)/).*\\.tsx?$': swc,
  },
  transformIgnorePatterns: [
    `/node_modules/(?!.*/node_modules/|${forBabel}|${forSwc}).*\\.js$`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native/Libraries/Renderer/implementations/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.js'],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  // With an empty cache, each further worker compiles the same files again.
  maxWorkers: process.env.REPEATS ? 2 : 1,
  // With an empty cache, a file's first test also compiles the libraries that it draws with.
  testTimeout: 300_000,
  // An app is never shut down, so its cache's timers outlive the test that mounted it.
  forceExit: true,
};
