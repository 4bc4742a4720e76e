// Published as ES modules or as source, which Jest cannot load as they are.
const untranspiled = [
  'react-native/',
  'react-native-(chart-kit|drawer-layout|reanimated|worklets)',
  'react-native-[\\w-]+/jest',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@noble',
  '@exodus',
  'color',
  'entities',
  'p-queue',
  'p-timeout',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx', `**/*.test.${platform}.tsx`],
  transformIgnorePatterns: [
    `/node_modules/(?!.*/node_modules/|${untranspiled.join('|')}).*\\.js$`,
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.js'],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  // With an empty cache, a file's first test also compiles the libraries that it draws with.
  testTimeout: 300_000,
  // An app is never shut down, so its cache's timers outlive the test that mounted it.
  forceExit: true,
};
